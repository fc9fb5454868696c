import type {
  Message,
  RequestEvent,
  RequestEventKind,
  User,
} from "@fusewell/contract"
import type { OutboxItemOf } from "services/outbox/outboxItem"

/** A sender's messages within this time of the first share one heading. */
const RUN_DURATION_MS = 3 * 60_000

const HIDDEN_EVENT_KINDS: RequestEventKind[] = [
  "request_seen",
  "urgency_raised",
  "urgency_lowered",
]

export interface ChatMessage extends Omit<
  Message,
  "id" | "threadId" | "sequence"
> {
  /** Present until the server has the message. */
  outboxItem?: OutboxItemOf<"message">
}

export interface MessageRow {
  kind: "message"
  key: string
  message: ChatMessage
  startsRun: boolean
  /** False when the next message of the run has the same state. */
  showsState: boolean
}

export type TimelineRow =
  | MessageRow
  | { kind: "day"; key: string; timeMs: number }
  | { kind: "event"; key: string; event: RequestEvent }

interface TimelineSource {
  /** Newest first. */
  messages: Message[]
  outboxItems: OutboxItemOf<"message">[]
  /** Oldest first. */
  events: RequestEvent[]
  user: User
  /** True when the thread's latest messages are not among `messages`. */
  hasNewer?: boolean
}

export function toChatMessage(
  item: OutboxItemOf<"message">,
  user: User
): ChatMessage {
  return {
    clientId: item.clientId,
    senderId: user.id,
    senderName: user.fullName,
    senderRole: user.role,
    text: item.text,
    photoId: null,
    sentAt: item.createdAt,
    state: item.errorCode ? "failed" : "pending",
    outboxItem: item,
  }
}

/** Returns the time of the oldest loaded message, or 0 when the whole thread is loaded. */
function getLoadedFromMs(messages: Message[]): number {
  const oldest = messages.at(-1)
  return oldest && oldest.sequence > 1 ? Date.parse(oldest.sentAt) : 0
}

function getDayEndMs(timeMs: number): number {
  return new Date(timeMs).setHours(24, 0, 0, 0)
}

function listVisibleEvents(events: RequestEvent[], fromMs: number) {
  return events.filter(
    ({ kind, createdAt }) =>
      !HIDDEN_EVENT_KINDS.includes(kind) && Date.parse(createdAt) >= fromMs
  )
}

/** An item whose ack was lost is already among the messages. */
function listUnsentMessages({ messages, outboxItems, user }: TimelineSource) {
  return outboxItems
    .filter(
      (item) => !messages.some(({ clientId }) => clientId === item.clientId)
    )
    .map((item) => toChatMessage(item, user))
}

/** Returns the chat's rows, oldest first: messages and events by time, then unsent messages. */
export function buildTimeline(source: TimelineSource): TimelineRow[] {
  const rows: TimelineRow[] = []
  const loadedFromMs = getLoadedFromMs(source.messages)
  const remainingEvents = listVisibleEvents(source.events, loadedFromMs)
  // A partly loaded day has no label: the first row anchors the scroll position and must not move.
  let dayEndMs = getDayEndMs(loadedFromMs)
  let runStartMs = 0

  function addDayLabel(timeMs: number): void {
    if (timeMs < dayEndMs) return
    dayEndMs = getDayEndMs(timeMs)
    rows.push({ kind: "day", key: `day:${dayEndMs}`, timeMs })
  }

  function addEventsUntil(timeMs: number): void {
    for (const event of [...remainingEvents]) {
      const eventTimeMs = Date.parse(event.createdAt)
      if (eventTimeMs > timeMs) return
      remainingEvents.shift()
      addDayLabel(eventTimeMs)
      rows.push({ kind: "event", key: event.id, event })
    }
  }

  function addMessage(message: ChatMessage): void {
    const timeMs = Date.parse(message.sentAt)
    addEventsUntil(timeMs)
    addDayLabel(timeMs)

    const previous = rows.at(-1)
    const continuesRun =
      previous?.kind === "message" &&
      previous.message.senderId === message.senderId &&
      timeMs - runStartMs < RUN_DURATION_MS
    if (continuesRun) {
      const { state } = previous.message
      previous.showsState = state === "failed" || state !== message.state
    } else {
      runStartMs = timeMs
    }
    rows.push({
      kind: "message",
      key: `${message.senderId}:${message.clientId}`,
      message,
      startsRun: !continuesRun,
      showsState: true,
    })
  }

  for (const message of [...source.messages].reverse()) addMessage(message)
  if (source.hasNewer) return rows

  addEventsUntil(Infinity)
  for (const message of listUnsentMessages(source)) addMessage(message)
  return rows
}
