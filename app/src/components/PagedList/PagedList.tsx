import { FlashList, type FlashListProps } from "@shopify/flash-list"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { StaleNotice } from "components/StaleNotice/StaleNotice"
import { useAsyncAction } from "hooks/useAsyncAction"
import { usePageWindow, type PagedQueryState } from "hooks/usePageWindow"
import { useState, type ReactElement, type ReactNode } from "react"
import { Keyboard, type NativeScrollEvent } from "react-native"
import type { Identified } from "services/api/paging"
import { PageFooter } from "./PageFooter"

/** A row that a fast scroll passes is not worth a prefetch. */
const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 250 }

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
  const { currentData, hasNextPage } = query
  const {
    items,
    hasPreviousPage,
    hasFailed,
    requestNextPage,
    requestPreviousPage,
  } = usePageWindow(query)
  const refresh = useAsyncAction(() => query.refetch())
  const [isNearTop, setIsNearTop] = useState(true)

  function trackPosition({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent) {
    setIsNearTop(
      !hasPreviousPage && contentOffset.y <= layoutMeasurement.height
    )
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        <>
          {header}
          {currentData && <StaleNotice query={query} />}
          {hasPreviousPage && (
            <PageFooter
              hasFailed={hasFailed}
              onRetry={query.fetchPreviousPage}
            />
          )}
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
          <PageFooter hasFailed={hasFailed} onRetry={query.fetchNextPage} />
        ) : null
      }
      refreshing={refresh.isBusy}
      onRefresh={refresh.runAction}
      onStartReached={requestPreviousPage}
      onStartReachedThreshold={1}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) => {
        for (const { item } of viewableItems) if (item) onItemVisible?.(item)
      }}
      // Near the top, holding the position would hide a new first row, such as an emergency.
      maintainVisibleContentPosition={{ disabled: isNearTop }}
      onScroll={({ nativeEvent }) => trackPosition(nativeEvent)}
      onScrollBeginDrag={Keyboard.dismiss}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  )
}
