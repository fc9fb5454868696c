import type { Database } from "../db/database"
import { ApiError } from "../http/ApiError"
import type { EventBus } from "../live/eventBus"
import { selectFirm, type FirmRecord } from "./queries"

/** Returns a loader that keeps the firm's record until any process announces a change. */
export function createFirmCache(
  db: Database,
  bus: EventBus
): () => Promise<FirmRecord> {
  let cachedFirm: Promise<FirmRecord> | undefined

  bus.subscribe((event) => {
    const isFirmChange =
      event.kind === "frame" && event.frame.type === "firm:changed"
    if (isFirmChange || event.kind === "resync") cachedFirm = undefined
  })

  async function loadFirm() {
    const firm = await selectFirm(db)
    if (firm) return firm
    throw new ApiError(
      "service_unavailable",
      "No firm exists yet: run the create-firm admin command"
    )
  }

  return function getFirm() {
    cachedFirm ??= loadFirm().catch((error: unknown) => {
      cachedFirm = undefined
      throw error
    })
    return cachedFirm
  }
}
