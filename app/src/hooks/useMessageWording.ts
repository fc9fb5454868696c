import { DELETED_USER_NAME, type Message } from "@fusewell/contract"
import { useTranslation } from "react-i18next"
import { getFirstName } from "utils/names"
import { useCurrentUser } from "./useCurrentUser"

type Sender = Pick<Message, "senderId" | "senderName">
type Content = Pick<Message, "text" | "photoId">

export function useMessageWording() {
  const { t } = useTranslation(["chat", "common"])
  const user = useCurrentUser()

  function describeSender({ senderId, senderName }: Sender): string {
    if (senderId === user.id) return t("list.you")
    if (senderName === DELETED_USER_NAME) return t("common:deletedUser")
    return getFirstName(senderName)
  }

  /** The message on one line. */
  function describeContent({ text, photoId }: Content): string {
    return text.replace(/\s+/g, " ") || t(photoId ? "photo" : "removedMessage")
  }

  function describeMessage(message: Sender & Content): string {
    return `${describeSender(message)}: ${describeContent(message)}`
  }

  return { describeSender, describeContent, describeMessage }
}
