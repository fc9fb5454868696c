import { DELETED_USER_NAME, type Message } from "@fusewell/contract"
import { useTranslation } from "react-i18next"
import { getFirstName } from "utils/names"
import { useCurrentUser } from "./useCurrentUser"

type Sender = Pick<Message, "senderId" | "senderName" | "senderRole">
type Content = Pick<Message, "text" | "photoId">

export function useMessageWording() {
  const { t } = useTranslation(["chat", "common"])
  const user = useCurrentUser()

  function describeSender({
    senderId,
    senderName,
    senderRole,
  }: Sender): string {
    if (senderId === user.id) return t("list.you")
    if (senderName === DELETED_USER_NAME) return t("common:deletedUser")
    // A customer's name may be that of a business.
    return senderRole === "staff" ? getFirstName(senderName) : senderName
  }

  /** The message on one line. */
  function describeContent({ text, photoId }: Content): string {
    return text.replace(/\s+/g, " ") || t(photoId ? "photo" : "removedMessage")
  }

  /** Names the sender, unless that is the customer whose name titles the chat. */
  function describeMessage(message: Sender & Content): string {
    const content = describeContent(message)
    if (user.role === "staff" && message.senderRole === "customer") {
      return content
    }
    return `${describeSender(message)}: ${content}`
  }

  return { describeSender, describeContent, describeMessage }
}
