import * as z from "zod"

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_photo: 400,
  wrong_code: 400,
  code_expired: 400,
  nonexistent_time: 400,
  start_in_past: 400,

  unauthenticated: 401,
  session_expired: 401,
  session_revoked: 401,
  account_deleted: 401,

  forbidden: 403,

  not_found: 404,
  address_not_found: 404,
  photo_not_found: 404,

  invalid_status: 409,
  stale_update: 409,
  limit_reached: 409,
  quote_expired: 409,
  quote_not_open: 409,
  quote_not_accepted: 409,
  slot_unavailable: 409,
  technician_unavailable: 409,
  phone_in_use: 409,
  customer_signed_in: 409,
  last_owner: 409,
  has_upcoming_visits: 409,

  payload_too_large: 413,

  rate_limited: 429,
  resend_too_soon: 429,
  sign_in_locked: 429,

  internal_error: 500,
  delivery_failed: 503,
  service_unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

/** A code added by a newer server parses as `internal_error`. */
export const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUS) as ErrorCode[])
  .catch("internal_error")

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  /** Validation messages by dotted field path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Seconds until the call may be repeated. */
  retryAfter: z.number().optional(),
})
export type ErrorBody = z.infer<typeof errorBodySchema>
