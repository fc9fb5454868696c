import { routes } from "@fusewell/contract"
import { getAdapter, type AxiosInstance } from "axios"
import { findOneTimeCode } from "../../sentMessage"
import { fetchSentMessages } from "../gateway"
import type { SystemUi } from "./systemUi"

const SENDING_PATHS: string[] = [
  routes.requestCode.path,
  routes.sendEmailCode.path,
]
const CONSUMING_PATHS: string[] = [
  routes.verifyCode.path,
  routes.confirmEmail.path,
]

const POLL_COUNT = 5
const POLL_INTERVAL_MS = 200

// A failure here must not change the outcome of the app's own request.
function listMessages() {
  return fetchSentMessages().catch(() => [])
}

/** Polls, since the server mails a sign-in code after its reply, and only to a confirmed address. */
async function waitForCode(firstIndex: number) {
  for (let attempt = 0; attempt < POLL_COUNT; attempt++) {
    const messages = await listMessages()
    const message = messages.slice(firstIndex).find(findOneTimeCode)
    if (message) return message
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
  return undefined
}

/** Shows each one-time code that this phone asks for as an incoming message, until it is used. */
export function showIncomingCodes(http: AxiosInstance, { banner }: SystemUi) {
  const sendRequest = getAdapter(http.defaults.adapter)

  async function showNextCode(firstIndex: number) {
    const message = await waitForCode(firstIndex)
    if (!message) return
    banner.set({
      app: message.channel === "sms" ? "Messages" : "Mail",
      text: message.text,
    })
  }

  http.defaults.adapter = async (config) => {
    const path = config.url ?? ""
    const earlierMessages = SENDING_PATHS.includes(path)
      ? await listMessages()
      : null
    const response = await sendRequest(config)
    if (earlierMessages) void showNextCode(earlierMessages.length)
    if (CONSUMING_PATHS.includes(path)) banner.set(null)
    return response
  }
}
