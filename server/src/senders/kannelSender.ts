import { DeliveryError } from "./DeliveryError"
import type { SmsSender, TextMessage } from "./types"

const DEFAULT_TIMEOUT_MS = 10_000

// The GSM 03.38 default alphabet and its extension table.
export const GSM_TEXT =
  /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/
const CODING_GSM = "0"
const CODING_UCS2 = "2"

function buildSendUrl(gatewayUrl: string, { to, text }: TextMessage): URL {
  const url = new URL(gatewayUrl)
  url.searchParams.set("to", to)
  url.searchParams.set("text", text)
  url.searchParams.set("charset", "UTF-8")
  // Kannel turns other characters into "?" unless it is told to use UCS-2.
  url.searchParams.set("coding", GSM_TEXT.test(text) ? CODING_GSM : CODING_UCS2)
  return url
}

/** `gatewayUrl` is a Kannel `sendsms` address with its `username` and `password`. */
export function createKannelSender(
  gatewayUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS
): SmsSender {
  return {
    async sendSms(message) {
      const signal = AbortSignal.timeout(timeoutMs)
      let response: Response
      try {
        // A redirect could carry the login to another host.
        response = await fetch(buildSendUrl(gatewayUrl, message), {
          signal,
          redirect: "manual",
        })
        await response.body?.cancel()
      } catch {
        throw new DeliveryError(
          signal.aborted ? "sms_timeout" : "sms_unreachable"
        )
      }
      if (!response.ok) throw new DeliveryError(`sms_status_${response.status}`)
    },
  }
}
