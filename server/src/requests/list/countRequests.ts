import {
  AREAS,
  getActingRole,
  requestFilterSchema,
  type Area,
  type ParsedRouteInput,
  type RequestCounts,
  type RequestFilter,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import { listFilterStatuses } from "./filters"
import { selectRequestCounts, type RequestCount } from "./queries"

function isInFilter({ status, nextStep }: RequestCount, filter: RequestFilter) {
  return filter === "needs_us"
    ? getActingRole(nextStep) === "staff"
    : listFilterStatuses(filter).includes(status)
}

function sumCounts(
  counts: RequestCount[],
  filter: RequestFilter,
  area: Area | undefined
): number {
  return counts
    .filter((row) => isInFilter(row, filter) && (!area || row.area === area))
    .reduce((sum, row) => sum + row.count, 0)
}

function createRecord<Key extends string>(
  keys: readonly Key[],
  getValue: (key: Key) => number
) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<
    Key,
    number
  >
}

export async function countRequests(
  { db }: UserContext,
  { query }: ParsedRouteInput<"countRequests">
): Promise<RequestCounts> {
  const counts = await selectRequestCounts(db)
  return {
    byStatus: createRecord(requestFilterSchema.options, (filter) =>
      sumCounts(counts, filter, query.area)
    ),
    byArea: createRecord(AREAS, (area) =>
      sumCounts(counts, query.status, area)
    ),
  }
}
