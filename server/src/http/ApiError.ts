import type { ErrorBody, ErrorCode } from "@fusewell/contract"
import { differenceInSeconds } from "date-fns/differenceInSeconds"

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

export function createRetryError(
  code: ErrorCode,
  reason: string,
  { retryAt, now }: { retryAt: Date | string; now: Date }
): ApiError {
  const retryAfter = differenceInSeconds(retryAt, now, {
    roundingMethod: "ceil",
  })
  return new ApiError(code, `${reason}: retry in ${retryAfter} s`, {
    retryAfter,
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
