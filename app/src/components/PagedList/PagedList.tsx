import { FlashList, type FlashListProps } from "@shopify/flash-list"
import { QueryFallback } from "components/QueryView/QueryFallback"
import type { QueryState } from "components/QueryView/queryState"
import { StaleNotice } from "components/StaleNotice/StaleNotice"
import { useAsyncAction } from "hooks/useAsyncAction"
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react"
import { Keyboard } from "react-native"
import {
  flattenPages,
  type Identified,
  type PagedData,
} from "services/api/paging"
import { PageFooter } from "./PageFooter"

/** A row that a fast scroll passes is not worth a prefetch. */
const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 250 }

interface PagedQueryState<Item> extends QueryState<PagedData<Item>> {
  hasNextPage: boolean
  fetchNextPage(): unknown
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | "renderItem"
  | "getItemType"
  | "extraData"
  | "ItemSeparatorComponent"
  | "contentContainerStyle"
> {
  query: PagedQueryState<Item>
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode
  emptyState: ReactElement | null
  skeleton?: ReactNode
  /** Draws a smaller error state, for a list below a tall `header`. */
  isCompact?: boolean
  /** Called for each row that stays on screen, to prefetch what it opens. */
  onItemVisible?: (item: Item) => void
}

function getItemKey({ id }: Identified): string {
  return id
}

export function PagedList<Item extends Identified>({
  query,
  header,
  emptyState,
  skeleton,
  isCompact,
  onItemVisible,
  ...listProps
}: PagedListProps<Item>) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query
  const { items } = useMemo(() => flattenPages(currentData), [currentData])
  const refresh = useAsyncAction(() => query.refetch())
  const [endReachedAtCount, setEndReachedAtCount] = useState<number>()

  // An effect, since a page requested during a refresh would join it and be lost.
  const needsNextPage =
    endReachedAtCount === items.length && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (needsNextPage) fetchNextPage()
  }, [needsNextPage, fetchNextPage])

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        <>
          {header}
          {currentData && <StaleNotice query={query} />}
        </>
      }
      ListEmptyComponent={
        currentData ? (
          emptyState
        ) : (
          <QueryFallback
            query={query}
            skeleton={skeleton}
            isCompact={isCompact}
          />
        )
      }
      ListFooterComponent={
        currentData && hasNextPage ? (
          <PageFooter
            hasFailed={Boolean(error) && !isFetching}
            onRetry={fetchNextPage}
          />
        ) : null
      }
      refreshing={refresh.isBusy}
      onRefresh={refresh.runAction}
      onEndReached={() => setEndReachedAtCount(items.length)}
      onEndReachedThreshold={1}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) => {
        for (const { item } of viewableItems) if (item) onItemVisible?.(item)
      }}
      // Holding the position would hide a new first row, such as an emergency, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  )
}
