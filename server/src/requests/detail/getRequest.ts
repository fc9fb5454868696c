import type { RequestDetail } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { requireRecord } from "../../http/ApiError"
import { mapDetail } from "./mapDetail"
import { selectRequestDetail } from "./queries"

export async function getRequest(
  { db, actor, firm }: UserContext,
  requestId: string
): Promise<RequestDetail> {
  const row = await selectRequestDetail(db, actor, requestId)
  return mapDetail(requireRecord(row, "Request"), firm.timeZone)
}
