import { isOpenStatus } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import { listFilterStatuses } from "../list/filters"
import {
  buildOrderedScan,
  buildPageSql,
  getScanCondition,
  IS_OPEN,
  LIST_ORDER,
  listCriteriaValues,
  MATCHES_CRITERIA,
  MAX_REQUEST_NUMBER,
  SEARCH_DOCUMENT,
  type ListCriteria,
  type ListRow,
} from "../list/queries"

export interface SearchCriteria extends ListCriteria {
  /** The `searchPatterns` by which a trigram index finds candidates. */
  indexPatterns: string[]
}

export const SEARCH_WINDOW_SIZE = 2000

const IS_CLOSED = "next_step = 'none'"
/** The exclusive upper bound of the page's request numbers at priority 0. */
const NUMBER_BOUND = `CASE WHEN $1::smallint = 0 THEN $2::integer ELSE ${MAX_REQUEST_NUMBER} END`

/** `OFFSET 0` keeps the planner on the index that serves `condition`. */
function buildMatchScan(condition: string) {
  const matches = `(SELECT * FROM requests WHERE ${condition} OFFSET 0) matches`
  return buildOrderedScan(matches, MATCHES_CRITERIA)
}

function buildTrigramSearch(
  { area, indexPatterns }: SearchCriteria,
  indexCondition: string
) {
  const conditions = indexPatterns.map(
    (_pattern, index) => `${SEARCH_DOCUMENT} LIKE $${index + 8}`
  )
  if (area) conditions.push("area = ($5::text[])[1]")
  return buildMatchScan([indexCondition, ...conditions].join(" AND "))
}

/** Reads one segment of request numbers at a time, newest first, until the page is full. */
function buildClosedSearch(criteria: SearchCriteria) {
  const firstSegment = `SELECT get_search_segment(max(number)) FROM requests
    WHERE priority = 0 AND number < ${NUMBER_BOUND}`
  const segmentPage = buildTrigramSearch(
    criteria,
    `${IS_CLOSED} AND get_search_segment(number) = segment`
  )
  return `SELECT page.*
    FROM generate_series((${firstSegment}), 0, -1) WITH ORDINALITY AS segments (segment, position),
      LATERAL (${segmentPage}) page
    ORDER BY position, number DESC LIMIT $3`
}

function selectMergedPage(
  db: Queryable,
  criteria: SearchCriteria,
  searches: string[]
) {
  const candidates = searches.map((sql) => `(${sql})`).join(" UNION ALL ")
  return db.query<ListRow>(buildPageSql("staff", candidates), [
    ...listCriteriaValues(criteria),
    ...criteria.indexPatterns,
  ])
}

/** Searches the emergencies and urgent requests, and only the next `SEARCH_WINDOW_SIZE` others. */
export function searchWindow(db: Queryable, criteria: SearchCriteria) {
  // A subquery in LIMIT, like a parameter, makes the planner prefer index order to a sort.
  const window = `SELECT * FROM requests
    WHERE (priority, number) < (0, ${NUMBER_BOUND}) AND ${getScanCondition(criteria)}
    ${LIST_ORDER} LIMIT (SELECT ${SEARCH_WINDOW_SIZE})`
  return selectMergedPage(db, criteria, [
    buildTrigramSearch(criteria, "$1::smallint > 0 AND priority <> 0"),
    buildOrderedScan(`(${window}) next_requests`, MATCHES_CRITERIA),
  ])
}

export function searchTrigramIndexes(db: Queryable, criteria: SearchCriteria) {
  const statuses = listFilterStatuses(criteria.filter)
  const searches: string[] = []
  if (statuses.some(isOpenStatus)) {
    searches.push(buildTrigramSearch(criteria, IS_OPEN))
  }
  if (!statuses.every(isOpenStatus)) searches.push(buildClosedSearch(criteria))
  return selectMergedPage(db, criteria, searches)
}

/** `numberKey` has the form of an element of `list_number_keys`. */
export function searchNumberIndex(
  db: Queryable,
  criteria: ListCriteria,
  numberKey: string
) {
  const search = buildMatchScan(
    `list_number_keys(${SEARCH_DOCUMENT}) @> ARRAY[$8::text]`
  )
  return db.query<ListRow>(buildPageSql("staff", search), [
    ...listCriteriaValues(criteria),
    numberKey,
  ])
}
