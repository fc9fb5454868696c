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

/** Shows each one-time code that this phone asks for as an incoming message, until it is used. */
export function showIncomingCodes(http: AxiosInstance, { banner }: SystemUi) {
  const sendRequest = getAdapter(http.defaults.adapter)

  // A failure here must not change the outcome of the app's own request.
  const listMessages = () => fetchSentMessages().catch(() => [])

  http.defaults.adapter = async (config) => {
    const path = config.url ?? ""
    if (!SENDING_PATHS.includes(path)) {
      const response = await sendRequest(config)
      if (CONSUMING_PATHS.includes(path)) banner.set(null)
      return response
    }

    const earlierMessages = await listMessages()
    const response = await sendRequest(config)
    const messages = await listMessages()
    const message = messages
      .slice(earlierMessages.length)
      .findLast(findOneTimeCode)
    if (message) {
      banner.set({
        app: message.channel === "sms" ? "Messages" : "Mail",
        text: message.text,
      })
    }
    return response
  }
}
