import type {
  Area,
  RequestEventDetails,
  RequestEventKind,
  RequestStatus,
  RequestType,
} from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import type { DerivedStep, RequestFacts } from "./deriveNextStep"

export interface LockedRequest {
  id: string
  number: number
  customerId: string
  type: RequestType
  area: Area
  status: RequestStatus
  isUrgent: boolean
  isSeen: boolean
  isErased: boolean
  hasOpenOffer: boolean
}

export interface NewRequestEvent {
  kind: RequestEventKind
  reason?: string
  details?: RequestEventDetails
  /** Makes the action idempotent: see `selectEventByClientId`. */
  clientId?: string
  /** When the actor acted, for an action that was queued offline. */
  occurredAt?: Date
}

export function selectRequestForUpdate(
  tx: Transaction,
  requestId: string,
  customerScope: string | null
) {
  return tx.queryOptional<LockedRequest>(
    `SELECT id, number, user_id AS "customerId", type, area, status, is_urgent AS "isUrgent",
       seen_by IS NOT NULL AS "isSeen", is_erased AS "isErased", has_open_offer AS "hasOpenOffer"
     FROM requests WHERE id = $1 AND ($2::uuid IS NULL OR user_id = $2)
     FOR NO KEY UPDATE`,
    [requestId, customerScope]
  )
}

/** Skips locked requests, which their own transaction or the next poll refreshes. */
export function selectExpiredStepsForUpdate(tx: Transaction, now: Date) {
  return tx.query<{ requestId: string }>(
    `SELECT id AS "requestId" FROM requests WHERE next_step_expires_at <= $1
     ORDER BY next_step_expires_at LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED`,
    [now]
  )
}

/** Finds the event that an earlier call with the same `clientId` recorded. */
export async function selectEventByClientId(
  db: Queryable,
  actorId: string,
  clientId: string | undefined
) {
  if (!clientId) return undefined
  return db.queryOptional<{
    requestId: string
    kind: RequestEventKind
    details: RequestEventDetails
  }>(
    `SELECT request_id AS "requestId", kind, details FROM request_events
     WHERE actor_id = $1 AND client_id = $2`,
    [actorId, clientId]
  )
}

export async function insertRequestEvent(
  tx: Transaction,
  requestId: string,
  actorId: string,
  event: NewRequestEvent,
  createdAt: Date
): Promise<void> {
  await tx.query(
    `INSERT INTO request_events (request_id, actor_id, client_id, kind, reason, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      requestId,
      actorId,
      event.clientId,
      event.kind,
      event.reason ?? "",
      event.details ?? {},
      event.occurredAt ?? createdAt,
    ]
  )
}

export function selectRequestFacts(tx: Transaction, requestId: string) {
  return tx.queryOne<RequestFacts>(
    `SELECT requests.status, requests.type,
       quote.expires_at AS "quoteExpiresAt", quote.is_extra_work IS TRUE AS "isQuoteForExtraWork",
       (SELECT max(start_at) FROM offered_slots
        WHERE request_id = $1 AND requests.has_open_offer AND NOT is_taken) AS "lastFreeSlotStart",
       EXISTS (SELECT FROM slots WHERE request_id = $1)
         OR EXISTS (SELECT FROM appointments WHERE request_id = $1) AS "wasVisitProposed",
       visit.stage AS "visitStage", visit.is_change_requested IS TRUE AS "isChangeRequested",
       CASE visit.stage WHEN 'planned' THEN visit.end_at
         ELSE visit.updated_at + interval '24 hours' END AS "visitOverdueAt",
       EXISTS (
         SELECT FROM time_off
         WHERE visit.stage = 'planned' AND time_off.technician_id = visit.technician_id
           AND time_off.start_at < visit.end_at AND time_off.end_at > visit.start_at
       ) AS "hasTimeOffConflict",
       last_finish.outcome AS "lastVisitOutcome",
       (SELECT bool_or(kind <> 'quote_declined') FROM request_events
        WHERE request_id = $1 AND position > last_finish.position
          AND kind IN ('quote_accepted', 'quote_accepted_by_phone', 'quote_declined')
       ) AS "isFollowUpAccepted"
     FROM requests
     LEFT JOIN quotes quote ON quote.request_id = $1 AND quote.status = 'sent'
     LEFT JOIN appointments visit ON visit.request_id = $1 AND visit.status = 'confirmed'
     LEFT JOIN (
       SELECT position, details ->> 'outcome' AS outcome FROM request_events
       WHERE request_id = $1 AND kind = 'visit_finished' ORDER BY position DESC LIMIT 1
     ) last_finish ON true
     WHERE requests.id = $1`,
    [requestId]
  )
}

export function updateRequestState(
  tx: Transaction,
  requestId: string,
  state: DerivedStep & {
    status: RequestStatus
    seenBy: string | null
    updatedAt: Date
  }
) {
  return tx.queryOne<{ customerId: string }>(
    `UPDATE requests SET status = $2, next_step = $3, next_step_expires_at = $4,
       seen_by = coalesce(seen_by, $5), updated_at = $6,
       quote_amount_cents = (
         SELECT coalesce(
           sum(amount_cents) FILTER (WHERE status = 'sent'),
           sum(amount_cents) FILTER (WHERE status = 'accepted')
         ) FROM quotes WHERE request_id = $1
       ),
       visit_start = (SELECT start_at FROM appointments WHERE request_id = $1 AND status = 'confirmed')
     WHERE id = $1
     RETURNING user_id AS "customerId"`,
    [
      requestId,
      state.status,
      state.nextStep,
      state.expiresAt,
      state.seenBy,
      state.updatedAt,
    ]
  )
}
