import type { ServerFrame } from "@fusewell/contract"
import { useAppSelector } from "hooks/useAppStore"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useEngine } from "hooks/useEngine"
import { useToast } from "hooks/useToast"
import Bell from "lucide-react-native/icons/bell"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { navigationRef } from "navigation/navigationRef"
import { useEffect, useEffectEvent } from "react"
import { shouldNotify } from "services/live/notifications"
import type { AppNotification } from "services/ports/PushService"
import { StackActions } from "@react-navigation/native"
import { useFrameNotification } from "./useFrameNotification"

const TARGET_ICONS = { request: Bell, thread: MessageCircle }

/** Pushes, since `navigate` would replace another request or chat that is open. */
function openNotification({ target }: AppNotification): void {
  const { kind, ...params } = target
  const screenName = kind === "thread" ? "Chat" : "RequestDetail"
  navigationRef.dispatch(StackActions.push(screenName, params))
}

/** Shows events from outside the open screen as banners, and hands them to the push service. */
export function LiveBanners() {
  const { connection, services } = useEngine()
  const { push } = services
  const { showToast, hideToast } = useToast()
  const user = useCurrentUser()
  const isForeground = useAppSelector((state) => state.device.isForeground)
  const getFrameNotification = useFrameNotification()

  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    const openRoute = isForeground ? navigationRef.getCurrentRoute() : undefined
    const content =
      shouldNotify(frame, user, openRoute) && getFrameNotification(frame)
    if (!content) return

    const { isEmergency, ...notification } = content
    // The system may refuse notifications, which leaves the banner.
    void Promise.allSettled([push?.showLocal(notification)])
    if (!isForeground) return
    showToast({
      title: notification.title,
      body: notification.body,
      tone: isEmergency ? "accent" : "active",
      icon: TARGET_ICONS[notification.target.kind],
      onPress: () => openNotification(notification),
    })
  })

  useEffect(
    () => connection.subscribe((frame) => handleFrame(frame)),
    [connection]
  )
  useEffect(() => push?.onMessage(openNotification), [push])
  useEffect(() => {
    if (user.pushEnabled) void Promise.allSettled([push?.register()])
  }, [push, user.pushEnabled])
  // A banner must not outlive its session.
  useEffect(() => hideToast, [hideToast])

  return null
}
