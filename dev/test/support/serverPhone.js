import { AxiosError, getAdapter } from "axios"
import { DEFAULT_TIMINGS } from "services/engine/timings"
import { WebSocket } from "ws"
import { createAuthBackend } from "../../../app/adapters/authBackend"
import { createChatSocket } from "../../../app/adapters/chatSocket"
import { createHttpClient } from "../../../app/adapters/httpClient"
import { signIn } from "../../../server/test/support/users"
import { HeadlessPhone } from "./HeadlessPhone"
import { createMemoryDevice } from "./memoryDevice"

// Node 20 has no WebSocket. Unlike a phone's, this one throws on an unheard error.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url)
    this.on("error", () => {})
  }
}

const QUICK_TIMINGS = {
  ...DEFAULT_TIMINGS,
  minRetryDelayMs: 10,
  maxRetryDelayMs: 200,
  coalesceWindowMs: 10,
}

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK)
}

/**
 * Launches the engine on its real adapters, signed in as `user`. The phone lists
 * its HTTP calls in `calls`, and passes each through `interceptCall(call, send)`.
 */
export async function launchPhone(
  server,
  user,
  { timings, chatSocket = createChatSocket(server.url), ...deviceOptions } = {}
) {
  const device = createMemoryDevice(deviceOptions)
  const http = createHttpClient(server.url)
  const authBackend = createAuthBackend(http)
  const phone = new HeadlessPhone(
    { ...device, http, authBackend, chatSocket },
    { ...QUICK_TIMINGS, ...timings }
  )
  phone.calls = []
  phone.interceptCall = (_call, send) => send()

  const sendRequest = getAdapter(http.defaults.adapter)
  http.defaults.proxy = false
  http.defaults.adapter = async (config) => {
    if (!device.connectivity.isOnline) throw createNetworkError()
    const call = `${config.method.toUpperCase()} ${config.url}`
    phone.calls.push(call)
    return phone.interceptCall(call, () => sendRequest(config))
  }

  device.keychain.tokens = (await signIn(server, user.phone)).tokens
  await phone.launchApp()
  await phone.waitForIdle()
  return phone
}
