import type { OfficeDetail, ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { requireRecord } from "../../http/ApiError"
import { selectUndeliveredNotices } from "../../notices/queries"
import { mapSummary } from "../mapSummary"
import {
  selectEarlierRequests,
  selectNotes,
  selectRequestReference,
} from "./queries"

export async function getOfficeDetail(
  { db, firm }: UserContext,
  { params }: ParsedRouteInput<"getOfficeDetail">
): Promise<OfficeDetail> {
  const request = requireRecord(
    await selectRequestReference(db, params.id),
    "Request"
  )
  const [notes, earlierRequests, undeliveredNotices] = await Promise.all([
    selectNotes(db, params.id),
    selectEarlierRequests(db, request),
    selectUndeliveredNotices(db, params.id),
  ])
  return {
    notes,
    earlierRequests: earlierRequests.map((row) =>
      mapSummary(row, firm.timeZone)
    ),
    undeliveredNotices,
  }
}
