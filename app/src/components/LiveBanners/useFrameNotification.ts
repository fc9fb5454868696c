import type { ServerFrame } from "@fusewell/contract"
import { useMessageWording } from "hooks/useMessageWording"
import { useRequestWording } from "hooks/useRequestWording"
import { useTranslation } from "react-i18next"
import type { ChangeEvent } from "services/live/notifications"
import type { AppNotification } from "services/ports/PushService"

interface FrameNotification extends AppNotification {
  isEmergency: boolean
}

/** Returns a function that words a frame as a notification, or gives undefined when it has no wording. */
export function useFrameNotification() {
  const { t } = useTranslation(["chat", "common"])
  const { describeEvent } = useRequestWording()
  const { describeSender, describeContent } = useMessageWording()

  function describeChange(
    requestId: string,
    event: ChangeEvent
  ): FrameNotification {
    const isNew = event.kind === "request_submitted"
    const isEmergency = isNew && event.area === "emergency_electrical"
    const newTitle = t(
      isEmergency ? "banner.newEmergency" : "banner.newRequest"
    )
    return {
      title: isNew ? newTitle : describeEvent(event),
      body: t("banner.request", {
        number: event.requestNumber,
        area: t(`common:area.${event.area}`),
      }),
      target: { kind: "request", requestId },
      isEmergency,
    }
  }

  return (frame: ServerFrame): FrameNotification | undefined => {
    if (frame.type === "request:changed") {
      return frame.event && describeChange(frame.requestId, frame.event)
    }
    if (frame.type !== "message:new") return undefined

    const { message } = frame
    return {
      title:
        message.senderRole === "staff"
          ? `${describeSender(message)} · ${t("supportTitle")}`
          : message.senderName,
      body: describeContent(message),
      target: { kind: "thread", threadId: message.threadId },
      isEmergency: false,
    }
  }
}
