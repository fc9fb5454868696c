import type { QueryState } from "components/QueryView/queryState"
import { useEffect, useMemo, useState } from "react"
import {
  flattenPages,
  getStartPageIndex,
  MAX_PAGE_COUNT,
  type Identified,
  type PagedData,
} from "services/api/paging"

export interface PagedQueryState<Item> extends QueryState<PagedData<Item>> {
  hasNextPage: boolean
  fetchNextPage(): unknown
  fetchPreviousPage(): unknown
}

/** The loaded rows of an infinite query, and the functions that a list calls at either end of them. */
export function usePageWindow<Item extends Identified>({
  currentData,
  error,
  isFetching,
  hasNextPage,
  fetchNextPage,
  fetchPreviousPage,
}: PagedQueryState<Item>) {
  const [requestedIndex, setRequestedIndex] = useState<number>()
  const pages = currentData?.pages
  const pageCount = pages?.length ?? 0
  const startIndex = getStartPageIndex(currentData)
  const needsNext = hasNextPage && requestedIndex === startIndex + pageCount
  const needsPrevious = startIndex > 0 && requestedIndex === startIndex - 1
  if (requestedIndex !== undefined && !needsNext && !needsPrevious) {
    setRequestedIndex(undefined)
  }

  // An effect, since a page requested during a refresh would join it and be lost.
  const canFetch = !isFetching && !error
  useEffect(() => {
    if (canFetch && needsNext) fetchNextPage()
    if (canFetch && needsPrevious) fetchPreviousPage()
  }, [canFetch, needsNext, needsPrevious, fetchNextPage, fetchPreviousPage])

  // FlashList holds its position only when the row count changes, so the far page leaves before the new one arrives.
  const hidesFirst = needsNext && pageCount === MAX_PAGE_COUNT
  const hidesLast = needsPrevious && pageCount === MAX_PAGE_COUNT
  const { items } = useMemo(() => {
    const shownPages = pages?.slice(
      hidesFirst ? 1 : 0,
      hidesLast ? -1 : undefined
    )
    return flattenPages({ pages: shownPages ?? [] })
  }, [pages, hidesFirst, hidesLast])

  function requestNextPage(): void {
    if (hidesLast) setRequestedIndex(undefined)
    else if (hasNextPage) setRequestedIndex(startIndex + pageCount)
  }

  function requestPreviousPage(): void {
    if (hidesFirst) setRequestedIndex(undefined)
    else if (startIndex > 0) setRequestedIndex(startIndex - 1)
  }

  return {
    items,
    hasPreviousPage: startIndex > 0 || hidesFirst,
    hasFailed: Boolean(error) && !isFetching,
    requestNextPage,
    requestPreviousPage,
  }
}
