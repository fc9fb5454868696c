import type { RequestEvent } from "@fusewell/contract"
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import { IconButton } from "components/IconButton/IconButton"
import { PageFooter } from "components/PagedList/PageFooter"
import { useCurrentUser } from "hooks/useCurrentUser"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import { memo, useCallback, useEffect, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import type { MessagePage } from "services/api/messagePages"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import { SHADOWS } from "theme/shadows"
import { buildTimeline, type TimelineRow } from "../buildTimeline"
import { useFollowLatest } from "../useFollowLatest"
import { useMessageWindow } from "../useMessageWindow"
import { MessageBubble } from "./MessageBubble"
import { ResolveButton } from "./ResolveButton"
import { DayLabel, EventLabel } from "./TimelineLabels"

const SCROLL_ANCHORING = { startRenderingFromBottom: true }

interface TimelineProps {
  threadId: string
  latest: MessagePage
  outboxItems: OutboxItemOf<"message">[]
  events: RequestEvent[]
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
  latest,
  outboxItems,
  events,
}: TimelineProps) {
  const { t } = useTranslation("chat")
  const user = useCurrentUser()
  const { messages, hasNewer, unloadOlder, ...pages } = useMessageWindow(
    threadId,
    latest
  )
  const rows = useMemo(
    () => buildTimeline({ messages, outboxItems, events, user, hasNewer }),
    [messages, outboxItems, events, user, hasNewer]
  )
  const { listRef, isFollowing, scrollToLatest, handleScroll, handleResize } =
    useFollowLatest(rows, hasNewer)

  const jumpToLatest = useCallback(() => {
    unloadOlder()
    scrollToLatest()
  }, [unloadOlder, scrollToLatest])

  const lastUnsentId = outboxItems.at(-1)?.clientId
  useEffect(() => {
    if (lastUnsentId) jumpToLatest()
  }, [lastUnsentId, jumpToLatest])

  const [lastMessage] = latest.items
  const isAnswerable =
    user.role === "staff" &&
    lastMessage?.senderRole === "customer" &&
    !lastUnsentId
  const resolveButton = isAnswerable ? (
    <ResolveButton lastMessage={lastMessage} />
  ) : null
  const pageFooter = (
    <PageFooter hasFailed={pages.hasFailed} onRetry={pages.retryLoad} />
  )
  return (
    <View className="flex-1" onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={pages.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={pages.loadNewer}
        onEndReachedThreshold={1}
        ListHeaderComponent={pages.hasOlder ? pageFooter : null}
        ListFooterComponent={hasNewer ? pageFooter : resolveButton}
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
            onPress={jumpToLatest}
          />
        </View>
      )}
    </View>
  )
})
