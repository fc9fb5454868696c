import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list"
import { IconButton } from "components/IconButton/IconButton"
import { PageFooter } from "components/PagedList/PageFooter"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import { memo, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View, type NativeScrollEvent } from "react-native"
import { useLoadOlderMessagesMutation } from "services/api/chatApi"
import { SHADOWS } from "theme/shadows"
import type { TimelineRow } from "../buildTimeline"
import { MessageBubble } from "./MessageBubble"
import { DayLabel, EventLabel } from "./TimelineLabels"

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
}

interface TimelineProps {
  threadId: string
  rows: TimelineRow[]
  olderCursor: string | null
}

function renderRow({ item: row }: ListRenderItemInfo<TimelineRow>) {
  switch (row.kind) {
    case "day":
      return <DayLabel timeMs={row.timeMs} />
    case "event":
      return <EventLabel event={row.event} />
    case "message":
      return (
        <MessageBubble
          message={row.message}
          startsRun={row.startsRun}
          showsState={row.showsState}
        />
      )
  }
}

function isFarFromEnd(event: NativeScrollEvent): boolean {
  const { height } = event.layoutMeasurement
  const distance = event.contentSize.height - event.contentOffset.y - height
  return distance > height * SCROLL_ANCHORING.autoscrollToBottomThreshold
}

export const Timeline = memo(function Timeline({
  threadId,
  rows,
  olderCursor,
}: TimelineProps) {
  const { t } = useTranslation("chat")
  const listRef = useRef<FlashListRef<TimelineRow>>(null)
  const [isScrolledUp, setIsScrolledUp] = useState(false)
  const [loadOlderMessages, olderPage] = useLoadOlderMessagesMutation()

  function scrollToLatest(): void {
    listRef.current?.scrollToEnd({ animated: false })
  }

  function loadOlderPage(): void {
    if (olderCursor === null || olderPage.isLoading) return
    void loadOlderMessages({ threadId, cursor: olderCursor })
  }

  const lastRow = rows.at(-1)
  const lastUnsentId =
    lastRow?.kind === "message" && lastRow.message.outboxItem?.clientId
  useEffect(() => {
    if (lastUnsentId) scrollToLatest()
  }, [lastUnsentId])

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          olderCursor === null ? null : (
            <PageFooter hasFailed={olderPage.isError} onRetry={loadOlderPage} />
          )
        }
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(isFarFromEnd(nativeEvent))
        }
        contentContainerStyle={{ paddingBottom: 10 }}
        tabIndex={0}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <View
          className="absolute bottom-3 right-4 rounded-full border border-hairline bg-surface"
          style={SHADOWS.floating}
        >
          <IconButton
            icon={ArrowDown}
            label={t("jumpToLatest")}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  )
})
