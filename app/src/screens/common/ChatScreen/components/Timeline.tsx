import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import { IconButton } from "components/IconButton/IconButton"
import { PageFooter } from "components/PagedList/PageFooter"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import { memo, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { useLoadOlderMessagesMutation } from "services/api/chatApi"
import { SHADOWS } from "theme/shadows"
import type { TimelineRow } from "../buildTimeline"
import { useFollowLatest } from "../useFollowLatest"
import { MessageBubble } from "./MessageBubble"
import { DayLabel, EventLabel } from "./TimelineLabels"

const SCROLL_ANCHORING = { startRenderingFromBottom: true }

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

export const Timeline = memo(function Timeline({
  threadId,
  rows,
  olderCursor,
}: TimelineProps) {
  const { t } = useTranslation("chat")
  const { listRef, isFollowing, scrollToLatest, handleScroll, handleResize } =
    useFollowLatest(rows)
  const [loadOlderMessages, olderPage] = useLoadOlderMessagesMutation()

  function loadOlderPage(): void {
    if (olderCursor === null || olderPage.isLoading) return
    void loadOlderMessages({ threadId, cursor: olderCursor })
  }

  const lastRow = rows.at(-1)
  const lastUnsentId =
    lastRow?.kind === "message" && lastRow.message.outboxItem?.clientId
  useEffect(() => {
    if (lastUnsentId) scrollToLatest()
  }, [lastUnsentId, scrollToLatest])

  return (
    <View className="flex-1" onLayout={handleResize}>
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
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: 10 }}
        tabIndex={0}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && (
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
