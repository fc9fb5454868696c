import type { Page } from "@fusewell/contract"
import type { InfiniteData } from "@reduxjs/toolkit/query"

export interface Identified {
  id: string
}

/** The cursors that lead to a page, since the server pages only forward. Its length is the page's index. */
export type CursorTrail = string[]

export interface ListPage<Item> extends Page<Item> {
  /** On later pages: the list's first page, which stays available offline after it is unloaded. */
  firstPage?: Page<Item>
}

export type PagedData<Item> = InfiniteData<ListPage<Item>, CursorTrail>

export type FetchPage<Item> = (query: {
  cursor?: string
  limit?: number
}) => Promise<Page<Item>>

/** Loading a further page unloads the one at the other end. */
export const MAX_PAGE_COUNT = 3

export const PAGING_OPTIONS = {
  initialPageParam: [],
  maxPages: MAX_PAGE_COUNT,
  getNextPageParam: (
    page: Page<unknown>,
    _pages: unknown,
    trail: CursorTrail
  ) => (page.nextCursor ? [...trail, page.nextCursor] : null),
  getPreviousPageParam: (
    _page: unknown,
    _pages: unknown,
    trail: CursorTrail
  ) => (trail.length > 0 ? trail.slice(0, -1) : null),
}

export function getStartPageIndex(
  data: PagedData<unknown> | undefined
): number {
  return data?.pageParams[0]?.length ?? 0
}

export function getFirstPage<Item>(
  data: PagedData<Item> | undefined
): Page<Item> | undefined {
  const page = data?.pages[0]
  return page?.firstPage ?? page
}

/** True when a reloaded page no longer ends where the next one starts, since rows came or went meanwhile. */
export function hasDisjointPages({
  pages,
  pageParams,
}: PagedData<unknown>): boolean {
  return pageParams
    .slice(1)
    .some((trail, index) => trail.at(-1) !== pages[index]?.nextCursor)
}

/** Joins the loaded pages. An item that moved between two fetches appears once. */
export function flattenPages<Item extends Identified>(
  data: { pages: Page<Item>[] } | undefined
): Page<Item> {
  const pages = data?.pages ?? []
  const itemsById = new Map<string, Item>()
  for (const { items } of pages) {
    for (const item of items) itemsById.set(item.id, item)
  }
  return {
    items: [...itemsById.values()],
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  }
}

/** Replaces the element that has `item`'s id. Returns false when there is none. */
export function replaceItem<Item extends Identified>(
  items: Item[],
  item: Item
): boolean {
  const index = items.findIndex(({ id }) => id === item.id)
  if (index !== -1) items[index] = item
  return index !== -1
}

export function removeItem(items: Identified[], itemId: string): void {
  const index = items.findIndex(({ id }) => id === itemId)
  if (index !== -1) items.splice(index, 1)
}

/**
 * Returns an Immer recipe that merges `item` into its row of `data`. The row is
 * located outside the draft, which would otherwise proxy every row before it.
 */
export function createRowUpdate<Item extends Identified>(
  data: PagedData<Item> | undefined,
  item: Item
) {
  return (draft: { pages: { items: object[] }[] }): void => {
    data?.pages.forEach(({ items }, pageIndex) => {
      const index = items.findIndex(({ id }) => id === item.id)
      const row = draft.pages[pageIndex]?.items[index]
      if (row) Object.assign(row, item)
    })
  }
}
