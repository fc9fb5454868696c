export type NotificationTarget =
  { kind: "request"; requestId: string } | { kind: "thread"; threadId: string }

export interface AppNotification {
  title: string
  body: string
  target: NotificationTarget
}

export interface PushService {
  register(): Promise<void>
  /** Calls `callback` when the user opens a notification. Returns the unsubscribe function. */
  onMessage(callback: (notification: AppNotification) => void): () => void
  showLocal(notification: AppNotification): Promise<void>
}
