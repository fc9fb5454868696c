import type { Appointment, Area, Language, User } from "@fusewell/contract"
import type { Channel, NoticeKind } from "./kinds"

export interface Notice {
  id: string
  kind: NoticeKind
  requestId: string | null
  requestNumber: number | null
  staffId: string | null
  channel: Channel | null
  previousStart: string | null
  failureCount: number
  firstFailedAt: string | null
  errorCode: string | null
  isAbandoned: boolean
}

export interface Recipient extends Pick<User, "phone" | "pushEnabled"> {
  language: Language
  confirmedEmail: string | null
  hasSignedIn: boolean
}

export interface NoticeVisit extends Pick<
  Appointment,
  | "start"
  | "status"
  | "stage"
  | "cancelCause"
  | "estimatedArrival"
  | "technicianId"
> {
  end: string
  technicianName: string
}

/** The state of a notice's subject at the time of sending. */
export interface NoticeFacts {
  /** Null once the account is deleted or removed. */
  recipient: Recipient | null
  request: { title: string; area: Area; createdAt: string } | null
  /** The amount of the quote that can still be accepted. */
  openQuoteCents: number | null
  hasFreeSlot: boolean
  /** The request's latest appointment. */
  visit: NoticeVisit | null
  hasUnreadReply: boolean
  /** An open emergency of the request's customer that staff do not know of. */
  unseenEmergencyNumber: number | null
}
