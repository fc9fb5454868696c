import type { ErrorBody, ErrorCode } from "@fusewell/contract"

type ErrorDetails = Pick<ErrorBody, "fields" | "retryAfter">

/** A refusal that the caller sees. `message` names parameters and states, never users' text. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {}
  ) {
    super(message)
  }
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError("invalid_input", `${field}: ${message}`, {
    fields: { [field]: message },
  })
}

/** Returns `record`, or throws the 404 that a missing and a foreign record share. */
export function requireRecord<Row>(
  record: Row | undefined,
  recordName: string
): Row {
  if (record === undefined) {
    throw new ApiError("not_found", `${recordName} not found`)
  }
  return record
}
