import type { Page, ParsedRouteInput, SlotSuggestion } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { createSinglePage } from "../../db/paging"
import { requireRecord } from "../../http/ApiError"
import { selectStaff } from "../../staff/queries"
import { selectTimeOff } from "../../staff/timeOff/queries"
import { listSearchDays } from "./listCandidates"
import {
  selectOtherOffers,
  selectOtherVisits,
  selectRequestNeeds,
} from "./queries"
import { rankSuggestions } from "./rankSuggestions"

export async function suggestSlots(
  { db, firm: { timeZone }, now }: UserContext,
  { params, query: { durationMin } }: ParsedRouteInput<"suggestSlots">
): Promise<Page<SlotSuggestion>> {
  const request = requireRecord(
    await selectRequestNeeds(db, params.id),
    "Request"
  )
  const days = listSearchDays(request.preferredWindows, now, timeZone)
  const period = {
    start: new Date(
      Math.min(...days.map(({ startMs }) => startMs))
    ).toISOString(),
    end: new Date(Math.max(...days.map(({ endMs }) => endMs))).toISOString(),
  }
  const [technicians, visits, timeOff, offeredSlots] = await Promise.all([
    selectStaff(db),
    selectOtherVisits(db, period, params.id),
    selectTimeOff(db, period),
    selectOtherOffers(db, period, params.id),
  ])
  return createSinglePage(
    rankSuggestions({
      now,
      timeZone,
      durationMin,
      request,
      technicians,
      visits,
      timeOff,
      offeredSlots,
    })
  )
}
