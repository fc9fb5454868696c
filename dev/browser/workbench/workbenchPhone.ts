import type { Role, TokenPair } from "@fusewell/contract"
import { createRef } from "react"
import { flushSync } from "react-dom"
import { createAuthBackend } from "../../../app/adapters/authBackend"
import { createHttpClient } from "../../../app/adapters/httpClient"
import { findLatestCode } from "../../sentMessage"
import { openDevice } from "../device/device"
import { createObservable } from "../device/observable"
import { fetchSentMessages, SERVER_URL } from "../gateway"

const authBackend = createAuthBackend(createHttpClient(SERVER_URL))

export type WorkbenchPhone = ReturnType<typeof createWorkbenchPhone>

export function createWorkbenchPhone(role: Role, label: string) {
  const device = openDevice(role)
  const frameRef = createRef<HTMLIFrameElement>()
  const isRunning = createObservable(true)

  async function reinstallApp(tokens: TokenPair | null) {
    // A running app would write to its storage again.
    flushSync(() => isRunning.set(false))
    const previousTokens = device.tokens.get()
    await device.eraseData()
    device.tokens.set(tokens)
    isRunning.set(true)
    if (previousTokens) await authBackend.signOut(previousTokens.refreshToken)
  }

  return {
    role,
    label,
    device,
    frameRef,
    isRunning,
    eraseData: () => reinstallApp(null),
    restartApp: () => frameRef.current?.contentWindow?.location.reload(),
    /** Leaves the app and returns to it, as a change in the phone's settings or calendar requires. */
    reopenApp() {
      const simulator = frameRef.current?.contentWindow?.simulator
      simulator?.setAppState("background")
      simulator?.setAppState("active")
    },
    /** Signs in as a user does, reading the code from the sent texts. */
    async signIn(phone: string) {
      await authBackend.requestCode({ phone })
      const code = findLatestCode(await fetchSentMessages(), phone)
      const { user, ...tokens } = await authBackend.verifyCode({
        phone,
        code,
        deviceName: label,
      })
      await reinstallApp(tokens)
    },
  }
}
