import { API_PATH, SENT_MESSAGES_PATH } from "../gatewayPaths"
import type { SentMessage } from "../sentMessage"

export const SERVER_URL = location.origin + API_PATH

/** Resolves with every text and mail that the server has sent, oldest first. */
export async function fetchSentMessages(): Promise<SentMessage[]> {
  const response = await fetch(SENT_MESSAGES_PATH)
  return (await response.json()) as SentMessage[]
}
