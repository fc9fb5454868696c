import { LIMITS, type Page } from "@fusewell/contract"
import type { InfiniteData } from "@reduxjs/toolkit/query"

export interface Identified {
  id: string
}

export type PagedData<Item> = InfiniteData<Page<Item>, string | null>

export type FetchPage<Item> = (query: {
  cursor?: string
  limit?: number
}) => Promise<Page<Item>>

/** Joins the loaded pages. An item that moved between two fetches appears once. */
export function flattenPages<Item extends Identified>(
  data: PagedData<Item> | undefined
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

/**
 * Refreshes a list of any length with one request: the head is fetched anew,
 * and loaded items beyond the largest page stay, which keeps the scroll position.
 */
export async function refreshList<Item extends Identified>(
  loaded: Page<Item>,
  fetchPage: FetchPage<Item>
): Promise<Page<Item>> {
  const { default: defaultSize, max: maxSize } = LIMITS.pageSize
  const loadedCount = loaded.items.length
  const head = await fetchPage(
    loadedCount > defaultSize ? { limit: Math.min(loadedCount, maxSize) } : {}
  )
  if (loadedCount <= maxSize || head.nextCursor === null) return head

  const lastHeadId = head.items.at(-1)?.id
  const joinIndex = loaded.items.findIndex(({ id }) => id === lastHeadId)
  if (joinIndex === -1) return head

  const headIds = new Set(head.items.map(({ id }) => id))
  const tail = loaded.items
    .slice(joinIndex)
    .filter(({ id }) => !headIds.has(id))
  return { items: [...head.items, ...tail], nextCursor: loaded.nextCursor }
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
