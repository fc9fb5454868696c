import { errorBodySchema, type ErrorCode } from "@fusewell/contract"
import { isAxiosError } from "axios"

/** `network_error` means that no reply arrived, so the call may or may not have taken effect. */
export type ApiErrorCode = ErrorCode | "network_error"

interface ApiErrorFields {
  code: ApiErrorCode
  message: string
  fields?: Record<string, string>
  retryAfter?: number
}

export class ApiError extends Error {
  override readonly name = "ApiError"
  readonly code: ApiErrorCode
  /** Validation messages by dotted field path. */
  readonly fields?: Record<string, string>
  /** Seconds until the call may be repeated. */
  readonly retryAfter?: number

  constructor({ code, message, fields, retryAfter }: ApiErrorFields) {
    super(message)
    this.code = code
    this.fields = fields
    this.retryAfter = retryAfter
  }
}

/** Normalizes any rejection to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError(error)) {
    return new ApiError({ code: "internal_error", message: String(error) })
  }

  const { response, message } = error
  if (!response) return new ApiError({ code: "network_error", message })

  const body = errorBodySchema.safeParse(response.data)
  if (body.success) return new ApiError(body.data)

  // A reply without our error body comes from a proxy or a captive portal.
  const isTooLarge = response.status === 413
  const code = isTooLarge ? "payload_too_large" : "service_unavailable"
  return new ApiError({ code, message })
}

/** True when the server says that the record no longer exists for this user. */
export function isGoneError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === "not_found" || error.code === "forbidden")
  )
}
