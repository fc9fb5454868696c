import type { Message } from "@fusewell/contract"
import { useIsFocused } from "@react-navigation/native"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useAppSelector } from "hooks/useAppStore"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useEngine } from "hooks/useEngine"
import { useMessageWording } from "hooks/useMessageWording"
import { useEffect } from "react"

/** While the chat is on screen, announces the newest unread message and marks it read. */
export function useReadReceipt(messages: Message[]): void {
  const { readReceipts } = useEngine()
  const { role } = useCurrentUser()
  const { describeMessage } = useMessageWording()
  const isForeground = useAppSelector((state) => state.device.isForeground)
  const isOnScreen = useIsFocused() && isForeground

  const received = messages.find(({ senderRole }) => senderRole !== role)
  const unread = isOnScreen && received?.state === "sent" ? received : undefined

  useAnnouncement(unread && describeMessage(unread))
  useEffect(() => {
    if (unread) readReceipts.markThreadRead(unread.threadId, unread.sequence)
  }, [readReceipts, unread])
}
