import type {
  RequestEventKind,
  ServerFrame,
  ServerFrameOf,
  User,
} from "@fusewell/contract"
import * as z from "zod"

export type ChangeEvent = NonNullable<ServerFrameOf<"request:changed">["event"]>

interface OpenRoute {
  name: string
  params?: object
}

/** The events that the whole team hears of. Others reach only the visit's technician. */
const TEAM_EVENT_KINDS: RequestEventKind[] = [
  "request_submitted",
  "request_cancelled",
  "quote_accepted",
  "quote_declined",
  "slots_declined",
  "visit_booked",
  "visit_change_requested",
  "visit_cancelled",
  "visit_no_access",
]

const routeIdsSchema = z
  .object({ requestId: z.string(), threadId: z.string() })
  .partial()
  .catch({})

export function getRouteIds({ params }: OpenRoute) {
  return routeIdsSchema.parse(params)
}

function isEventRelevant(event: ChangeEvent, user: User): boolean {
  const { kind, area, actorId, details } = event
  if (actorId === user.id) return false
  if (user.role === "staff") {
    const technicianIds = [details.technicianId, details.previousTechnicianId]
    return TEAM_EVENT_KINDS.includes(kind) || technicianIds.includes(user.id)
  }
  if (kind === "request_seen") return area === "emergency_electrical"
  return kind !== "urgency_raised" && kind !== "urgency_lowered"
}

function isMessageOnScreen(
  { message, requestId }: ServerFrameOf<"message:new">,
  route: OpenRoute
): boolean {
  if (route.name !== "Chat") return route.name === "Chats"
  const { threadId } = getRouteIds(route)
  // The support thread opens without an id.
  return threadId ? threadId === message.threadId : requestId === null
}

/** `openRoute` is undefined while the app is in the background. */
export function shouldNotify(
  frame: ServerFrame,
  user: User,
  openRoute: OpenRoute | undefined
): boolean {
  if (!user.pushEnabled) return false
  if (frame.type === "message:new") {
    const isOnScreen = openRoute && isMessageOnScreen(frame, openRoute)
    return !isOnScreen && frame.message.senderRole !== user.role
  }
  if (frame.type === "request:changed" && frame.event) {
    const isOnScreen =
      openRoute && getRouteIds(openRoute).requestId === frame.requestId
    return !isOnScreen && isEventRelevant(frame.event, user)
  }
  return false
}
