import type { UndeliveredNotice } from "@fusewell/contract"

export type Channel = UndeliveredNotice["channel"]

/** Every kind of notice, with the topic under which staff see it when it is undelivered. */
export const NOTICE_TOPICS = {
  quote: "quote",
  slots: "slots",
  visit_change: "visit",
  visit_reminder: "visit",
  on_way: "visit",
  assignment_change: "visit",
  chat: "chat",
  emergency: "emergency",
  emergency_escalation: "emergency",
} satisfies Record<string, UndeliveredNotice["topic"]>

export type NoticeKind = keyof typeof NOTICE_TOPICS

/** These overtake a backlog in the job queue. */
export const HIGH_PRIORITY_KINDS: NoticeKind[] = [
  "emergency",
  "emergency_escalation",
  "on_way",
]
