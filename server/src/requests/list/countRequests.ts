import {
  AREAS,
  requestFilterSchema,
  type Area,
  type ParsedRouteInput,
  type RequestCounts,
  type RequestFilter,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import { createBatcher } from "../../db/batcher"
import type { Database } from "../../db/database"
import { listFilterStatuses } from "./filters"
import { selectRequestCounts, type RequestCount } from "./queries"

const countLoaders = new WeakMap<Database, () => Promise<RequestCount[]>>()

/** Every staff device asks after each change, so concurrent calls share one scan. */
function loadCounts({ db }: UserContext): Promise<RequestCount[]> {
  const loader =
    countLoaders.get(db) ??
    createBatcher<void, RequestCount[]>(() => selectRequestCounts(db))
  countLoaders.set(db, loader)
  return loader()
}

function sumCounts(
  counts: RequestCount[],
  filter: RequestFilter,
  area: Area | undefined
): number {
  const groups: readonly string[] =
    filter === "needs_us" ? [filter] : listFilterStatuses(filter)
  return counts
    .filter((row) => groups.includes(row.group) && (!area || row.area === area))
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
  context: UserContext,
  { query }: ParsedRouteInput<"countRequests">
): Promise<RequestCounts> {
  const counts = await loadCounts(context)
  return {
    byStatus: createRecord(requestFilterSchema.options, (filter) =>
      sumCounts(counts, filter, query.area)
    ),
    byArea: createRecord(AREAS, (area) =>
      sumCounts(counts, query.status, area)
    ),
  }
}
