import { clsx } from "clsx"
import { AttachedPhoto } from "components/AttachedPhoto/AttachedPhoto"
import { RemotePhoto } from "components/RemotePhoto/RemotePhoto"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFormat } from "hooks/useFormat"
import { useMessageWording } from "hooks/useMessageWording"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { MessageRow } from "../buildTimeline"
import { DeliveryState } from "./DeliveryState"
import { MessageText } from "./MessageText"

const PHOTO_CLASS_NAME = "h-[150px] w-[210px] rounded-card"

export const MessageBubble = memo(function MessageBubble({
  message,
  startsRun,
  showsState,
}: Omit<MessageRow, "kind" | "key">) {
  const { t } = useTranslation("chat")
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { describeSender } = useMessageWording()
  const { text, photoId, senderId, senderRole, sentAt } = message
  const localPhoto = message.outboxItem?.photos[0]
  const time = useFormat().formatInstantTime(sentAt)
  const heading = `${describeSender(message)} · ${time}`
  // For staff, a colleague's reply is on the firm's side too.
  const isOwnSide = senderRole === user.role

  return (
    <View
      className={clsx(
        "gap-1",
        startsRun ? "pt-3" : "pt-1",
        isOwnSide ? "items-end pl-14 pr-4" : "items-start pl-4 pr-14"
      )}
    >
      {startsRun && (
        <Text variant="detail" tone="secondary">
          {senderId === user.id ? time : heading}
        </Text>
      )}
      {localPhoto && (
        <AttachedPhoto
          key={localPhoto.id}
          photo={localPhoto}
          label={t("photo")}
          className={PHOTO_CLASS_NAME}
        />
      )}
      {photoId !== null && (
        <Touchable
          aria-label={t("openPhoto")}
          onPress={() =>
            navigation.navigate("PhotoViewer", {
              photoIds: [photoId],
              initialIndex: 0,
            })
          }
        >
          <RemotePhoto photoId={photoId} className={PHOTO_CLASS_NAME} />
        </Touchable>
      )}
      {text !== "" && (
        <View
          className={clsx(
            "max-w-full rounded-[14px] px-3.5 py-2",
            isOwnSide ? "rounded-br bg-inverse" : "rounded-bl bg-fill"
          )}
        >
          <MessageText
            text={text}
            tone={isOwnSide ? "on-inverse" : "primary"}
          />
        </View>
      )}
      {text === "" && !photoId && !localPhoto && (
        <View className="rounded-[14px] border border-hairline px-3.5 py-2">
          <Text tone="secondary">{t("removedMessage")}</Text>
        </View>
      )}
      {isOwnSide && showsState && <DeliveryState message={message} />}
    </View>
  )
})
