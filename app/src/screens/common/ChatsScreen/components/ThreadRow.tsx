import type { Thread } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import type { Status } from "components/StatusLine/StatusLine"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFormat } from "hooks/useFormat"
import { useMessageWording } from "hooks/useMessageWording"
import { useNow } from "hooks/useNow"
import { useOutboxItems } from "hooks/useOutbox"
import { useOutboxStatus } from "hooks/useOutboxStatus"
import { useRequestWording } from "hooks/useRequestWording"
import Headset from "lucide-react-native/icons/headset"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toChatMessage } from "screens/common/ChatScreen/buildTimeline"

function SupportTile() {
  return (
    <View className="h-[52px] w-[52px] items-center justify-center rounded-tile bg-fill">
      <Icon icon={Headset} tone="accent" size={26} />
    </View>
  )
}

export const ThreadRow = memo(function ThreadRow({
  thread,
}: {
  thread: Thread
}) {
  const { id: threadId, request, requestId } = thread
  const { t } = useTranslation(["chat", "common"])
  const navigation = useAppNavigation()
  const { formatAge } = useFormat()
  const { getRequestTitle, localizeName } = useRequestWording()
  const { describeMessage } = useMessageWording()
  const getOutboxStatus = useOutboxStatus()
  const nowMs = useNow()
  const user = useCurrentUser()
  const isStaff = user.role === "staff"
  const unsentItems = useOutboxItems(
    "message",
    (item) => item.threadId === threadId
  )
  const [unsentItem] = unsentItems
  const lastItem = unsentItems.at(-1)
  const lastMessage = lastItem
    ? {
        ...toChatMessage(lastItem, user),
        photoId: lastItem.photos[0]?.id ?? null,
      }
    : thread.lastMessage

  function getStatus(): Status | undefined {
    if (unsentItem) return getOutboxStatus(unsentItem)
    if (!isStaff || !thread.isAwaitingReply) return undefined
    return { tone: "waiting", text: t("list.awaiting") }
  }

  const subject = request ? getRequestTitle(request) : t("generalSubject")
  const category = request
    ? t(`common:area.${request.area}`)
    : t("supportTitle")
  const numberPrefix = request ? `#${request.number} · ` : ""
  return (
    <ListRow
      leading={request ? <AreaArt area={request.area} /> : <SupportTile />}
      title={isStaff ? localizeName(thread.customerName) : subject}
      detail={numberPrefix + (isStaff ? subject : category)}
      preview={lastMessage ? describeMessage(lastMessage) : undefined}
      age={lastMessage ? formatAge(lastMessage.sentAt, nowMs) : undefined}
      status={getStatus()}
      unreadCount={thread.unreadCount}
      onPress={() =>
        navigation.navigate("Chat", {
          threadId,
          requestId: requestId ?? undefined,
        })
      }
    />
  )
})
