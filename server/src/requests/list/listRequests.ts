import {
  isOpenStatus,
  type Page,
  type ParsedRouteInput,
  type RequestSummary,
} from "@fusewell/contract"
import * as z from "zod"
import type { UserContext } from "../../context"
import type { Queryable } from "../../db/database"
import { createPage, decodeCursor } from "../../db/paging"
import { mapSummary } from "../mapSummary"
import { listFilterStatuses } from "./filters"
import {
  hasRequestsBeyondWindow,
  scanRequests,
  SEARCH_WINDOW_SIZE,
  searchTrigramIndex,
  selectCustomerRequests,
  selectOpenRequests,
  selectRequestsByStatusAndArea,
  type ListCriteria,
  type SortKey,
} from "./queries"
import { createSearchPatterns } from "./searchPatterns"

type ListQuery = ParsedRouteInput<"listRequests">["query"]

/** The values of `requests.priority`. */
const PRIORITY = { normal: 0, urgent: 1, emergency: 2 }
const MAX_REQUEST_NUMBER = 2 ** 31 - 1
// pg_trgm pads each word, so the first character of a word forms a trigram too.
const TRIGRAM = /[\p{L}\p{N}]{3}|[ #'][\p{L}\p{N}]/u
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

/** A common term fills its page from the next few requests; a rare one has few index entries. */
async function searchInbox(db: Queryable, criteria: ListCriteria) {
  const isIndexable = criteria.searchPatterns.some((pattern) =>
    TRIGRAM.test(pattern)
  )
  if (!isIndexable) return scanRequests(db, criteria)

  const rows = await scanRequests(db, criteria, SEARCH_WINDOW_SIZE)
  const isComplete =
    rows.length === criteria.rowCount ||
    !(await hasRequestsBeyondWindow(db, criteria))
  return isComplete ? rows : searchTrigramIndex(db, criteria)
}

function selectRows({ db, actor }: UserContext, criteria: ListCriteria) {
  const { filter, area, searchPatterns } = criteria
  if (actor.role === "customer") {
    return selectCustomerRequests(db, actor.id, criteria)
  }
  if (searchPatterns.length > 0) return searchInbox(db, criteria)
  if (filter === "needs_us") return scanRequests(db, criteria)
  if (filter === "open" && !area) return selectOpenRequests(db, criteria)
  return selectRequestsByStatusAndArea(db, criteria)
}

export async function listRequests(
  context: UserContext,
  { query }: ParsedRouteInput<"listRequests">
): Promise<Page<RequestSummary>> {
  const { firm } = context
  const rows = await selectRows(context, {
    before: decodeCursor(query.cursor, cursorSchema) ?? getFirstPageKey(query),
    rowCount: query.limit + 1,
    filter: query.status,
    area: query.area,
    searchPatterns: query.q ? createSearchPatterns(query.q, firm.country) : [],
  })
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [
    row.priority,
    row.number,
  ])
  return {
    items: items.map(({ priority, ...summary }) =>
      mapSummary(summary, firm.timeZone)
    ),
    nextCursor,
  }
}
