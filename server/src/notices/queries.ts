import type { UndeliveredNotice } from "@fusewell/contract"
import type { Queryable } from "../db/database"

/** The server sends no notices, so none is undelivered. */
export async function selectUndeliveredNotices(
  _db: Queryable,
  _requestId: string
): Promise<UndeliveredNotice[]> {
  return []
}
