import {
  AREAS,
  isOpenStatus,
  NEXT_STEPS,
  STAFF_STEPS,
  type Area,
  type NextStep,
  type RequestFilter,
  type RequestStatus,
  type RequestSummary,
  type Role,
} from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import { buildSummaryColumns } from "../queries"
import { listFilterStatuses } from "./filters"

export type SortKey = [priority: number, number: number]
export type ListRow = RequestSummary & { priority: number }

export interface ListCriteria {
  before: SortKey
  rowCount: number
  filter: RequestFilter
  area: Area | undefined
  searchPatterns: string[]
}

export interface RequestCount {
  area: Area
  status: RequestStatus
  nextStep: NextStep
  count: number
}

export const MAX_REQUEST_NUMBER = 2 ** 31 - 1
export const IS_OPEN = "next_step <> 'none'"
export const LIST_ORDER = "ORDER BY priority DESC, number DESC"
export const SEARCH_DOCUMENT =
  "get_search_document(number, search_text, customer_search_text)"

// No index serves array_position, so the planner keeps to the one that gives the order.
export const MATCHES_CRITERIA = `${SEARCH_DOCUMENT} LIKE ALL ($7::text[])
  AND array_position($4::text[], status) IS NOT NULL
  AND array_position($5::text[], area) IS NOT NULL
  AND array_position($6::text[], next_step) IS NOT NULL`

/** With a parameter in LIMIT, the planner prefers index order to a sort even on an empty table. */
export function buildOrderedScan(source: string, condition: string) {
  return `SELECT * FROM ${source} WHERE (priority, number) < ($1, $2) AND ${condition}
    ${LIST_ORDER} LIMIT $3`
}

export function buildPageSql(role: Role, candidates: string) {
  return `SELECT ${buildSummaryColumns(role)}, requests.priority
    FROM (SELECT * FROM (${candidates}) candidates ${LIST_ORDER} LIMIT $3) requests ${LIST_ORDER}`
}

export function getScanCondition({ filter }: ListCriteria) {
  return listFilterStatuses(filter).every(isOpenStatus) ? IS_OPEN : "true"
}

function listPageValues({ before, rowCount }: ListCriteria) {
  return [...before, rowCount]
}

/** The values of `$1` to `$7`. */
export function listCriteriaValues(criteria: ListCriteria) {
  const { filter, area, searchPatterns } = criteria
  return [
    ...listPageValues(criteria),
    listFilterStatuses(filter),
    area ? [area] : AREAS,
    filter === "needs_us" ? STAFF_STEPS : NEXT_STEPS,
    searchPatterns,
  ]
}

const SELECT_OPEN_REQUESTS = buildPageSql(
  "staff",
  buildOrderedScan("requests", IS_OPEN)
)

export function selectOpenRequests(db: Queryable, criteria: ListCriteria) {
  return db.query<ListRow>(SELECT_OPEN_REQUESTS, listPageValues(criteria))
}

export function selectCustomerRequests(
  db: Queryable,
  customerId: string,
  criteria: ListCriteria
) {
  return db.query<ListRow>(
    buildPageSql(
      "customer",
      buildOrderedScan("requests", `user_id = $8 AND ${MATCHES_CRITERIA}`)
    ),
    [...listCriteriaValues(criteria), customerId]
  )
}

/**
 * Reads one page of each status and area pair, so that a rare pair is as fast as a common one.
 * `area` is matched as a range: with an equality, the planner may filter all of `requests_all`.
 */
export function selectRequestsByStatusAndArea(
  db: Queryable,
  criteria: ListCriteria
) {
  const { filter, area } = criteria
  return db.query<ListRow>(
    buildPageSql(
      "staff",
      `SELECT page.* FROM unnest($4::text[]) pair_status, unnest($5::text[]) pair_area, LATERAL (
         SELECT * FROM requests
         WHERE status = pair_status AND area >= pair_area AND (area, priority, number) < (pair_area, $1, $2)
         ORDER BY area DESC, priority DESC, number DESC LIMIT $3
       ) page`
    ),
    [
      ...listPageValues(criteria),
      listFilterStatuses(filter),
      area ? [area] : AREAS,
    ]
  )
}

/** Reads requests in list order until a page of them matches. */
export function scanRequests(db: Queryable, criteria: ListCriteria) {
  const condition = `${getScanCondition(criteria)} AND ${MATCHES_CRITERIA}`
  return db.query<ListRow>(
    buildPageSql("staff", buildOrderedScan("requests", condition)),
    listCriteriaValues(criteria)
  )
}

export function selectRequestCounts(db: Queryable) {
  return db.query<RequestCount>(
    `SELECT area, status, next_step AS "nextStep", sum(request_count) AS count
     FROM request_counts GROUP BY area, status, next_step`
  )
}
