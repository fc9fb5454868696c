import {
  isOpenStatus,
  type Page,
  type ParsedRouteInput,
  type RequestSummary,
} from "@fusewell/contract"
import * as z from "zod"
import type { UserContext } from "../../context"
import { createContainsPattern } from "../../db/likePatterns"
import { createPage, decodeCursor } from "../../db/paging"
import { mapSummary } from "../mapSummary"
import { searchInbox } from "../search/searchInbox"
import { listSearchTerms } from "../search/searchTerms"
import { listFilterStatuses } from "./filters"
import {
  MAX_REQUEST_NUMBER,
  scanRequests,
  selectCustomerRequests,
  selectOpenRequests,
  selectRequestsByStatusAndArea,
  type ListCriteria,
  type SortKey,
} from "./queries"

type ListQuery = ParsedRouteInput<"listRequests">["query"]

/** The values of `requests.priority`. */
const PRIORITY = { normal: 0, urgent: 1, emergency: 2 }
const cursorSchema = z.tuple([
  z.int().min(PRIORITY.normal).max(PRIORITY.emergency),
  z.int32(),
])

/** Starts below the priorities that `query` rules out, so that no scan steps over them. */
function getFirstPageKey({ status, area }: ListQuery): SortKey {
  if (!listFilterStatuses(status).some(isOpenStatus)) {
    return [PRIORITY.normal, MAX_REQUEST_NUMBER]
  }
  if (area && area !== "emergency_electrical") {
    return [PRIORITY.urgent, MAX_REQUEST_NUMBER]
  }
  return [PRIORITY.emergency, MAX_REQUEST_NUMBER]
}

function selectRows({ db, actor, firm }: UserContext, query: ListQuery) {
  const { status: filter, area } = query
  const searchTerms = query.q ? listSearchTerms(query.q, firm.country) : []
  const criteria: ListCriteria = {
    before: decodeCursor(query.cursor, cursorSchema) ?? getFirstPageKey(query),
    rowCount: query.limit + 1,
    filter,
    area,
    searchPatterns: searchTerms.map(createContainsPattern),
  }

  if (actor.role === "customer") {
    return selectCustomerRequests(db, actor.id, criteria)
  }
  if (searchTerms.length > 0) return searchInbox(db, criteria, searchTerms)
  if (filter === "needs_us") return scanRequests(db, criteria)
  if (filter === "open" && !area) return selectOpenRequests(db, criteria)
  return selectRequestsByStatusAndArea(db, criteria)
}

export async function listRequests(
  context: UserContext,
  { query }: ParsedRouteInput<"listRequests">
): Promise<Page<RequestSummary>> {
  const rows = await selectRows(context, query)
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [
    row.priority,
    row.number,
  ])
  return {
    items: items.map(({ priority, ...summary }) =>
      mapSummary(summary, context.firm.timeZone)
    ),
    nextCursor,
  }
}
