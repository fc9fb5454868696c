import {
  LIMITS,
  routes,
  type Page,
  type RouteDefinition,
  type RouteName,
} from "@fusewell/contract"
import { QueryStatus } from "@reduxjs/toolkit/query"
import { isGoneError } from "services/api/ApiError"
import { getFirstPage, type PagedData } from "services/api/paging"
import type { RootState } from "store/types"
import * as z from "zod"

export type CacheEntries = RootState["api"]["queries"]
export type CacheEntry = NonNullable<CacheEntries[string]>

/** How many entries of each query are kept for offline use. Other queries keep none. */
const MAX_ENTRY_COUNTS: Partial<Record<string, number>> = {
  listAddresses: 1,
  listSessions: 1,
  listStaff: 1,
  listRequests: 12,
  countRequests: 12,
  getRequest: 150,
  getOfficeDetail: 50,
  listSlots: 10,
  listAppointments: 6,
  getAppointment: 30,
  getAgenda: 6,
  listThreads: 2,
  countThreads: 1,
  getSupportThread: 1,
  getThread: 40,
  listMessages: 40,
} satisfies Partial<Record<RouteName, number>>

const searchArgsSchema = z.object({ query: z.object({ q: z.string().min(1) }) })

/** The part of a cache entry that is stored. */
export const snapshotSchema = z
  .object({
    endpointName: z.enum(Object.keys(MAX_ENTRY_COUNTS)),
    originalArgs: z.unknown().optional(),
    data: z.unknown(),
    fulfilledTimeStamp: z.number(),
  })
  .refine(({ endpointName, data }) => {
    const route: RouteDefinition = routes[endpointName as RouteName]
    const reply = isPagedData(data) ? data.pages[0] : data
    return route.response?.safeParse(reply).success
  })
export type Snapshot = z.infer<typeof snapshotSchema>

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data
}

export function hasLaterPages({ data }: CacheEntry): boolean {
  return isPagedData(data) && data.pageParams.some((trail) => trail.length > 0)
}

/** Searches are not kept: their arguments hold customers' names. */
export function getMaxEntryCount(entry: CacheEntry): number {
  const isSearch =
    entry.endpointName === "listRequests" &&
    searchArgsSchema.safeParse(entry.originalArgs).success
  return isSearch ? 0 : (MAX_ENTRY_COUNTS[entry.endpointName ?? ""] ?? 0)
}

/** A truncated page has no cursor until its next fetch. */
function truncatePage<Item>(page: Page<Item>, maxCount: number): Page<Item> {
  if (page.items.length <= maxCount) return page
  return { items: page.items.slice(0, maxCount), nextCursor: null }
}

function truncateData({ endpointName, data }: CacheEntry): unknown {
  if (isPagedData(data)) {
    return { pages: [getFirstPage(data)], pageParams: [[]] }
  }
  if (endpointName === "listMessages") {
    return truncatePage(data as Page<unknown>, LIMITS.pageSize.max)
  }
  return data
}

/** Returns undefined for an entry that must not be kept. */
export function toSnapshot(entry: CacheEntry): Snapshot | undefined {
  const { endpointName, originalArgs, fulfilledTimeStamp, error } = entry
  if (!endpointName || !fulfilledTimeStamp) return undefined
  if (getMaxEntryCount(entry) === 0 || isGoneError(error)) return undefined
  const data = truncateData(entry)
  return { endpointName, originalArgs, data, fulfilledTimeStamp }
}

/** True across the start of a refetch, which changes nothing that is stored. */
export function hasSameSnapshot(
  first?: CacheEntry,
  second?: CacheEntry
): boolean {
  return (
    first?.data === second?.data &&
    first?.fulfilledTimeStamp === second?.fulfilledTimeStamp &&
    first?.error === second?.error
  )
}

export function toCacheEntry(snapshot: Snapshot): CacheEntry {
  const requestState = { status: QueryStatus.fulfilled, requestId: "restored" }
  return { ...snapshot, ...requestState } as CacheEntry
}
