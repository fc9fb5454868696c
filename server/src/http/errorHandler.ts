import { ERROR_STATUS, type ErrorBody } from "@fusewell/contract"
import type { ErrorRequestHandler } from "express"
import type { Logger } from "pino"
import { isTransientError } from "../db/errors"
import { ApiError } from "./ApiError"

/** Maps any thrown value to what the caller may see, and logs the unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof URIError) {
    return new ApiError(
      "invalid_input",
      "The path has malformed percent-encoding"
    )
  }

  logger.error({ err: error }, "call failed")
  return isTransientError(error)
    ? new ApiError(
        "service_unavailable",
        "The database or photo storage is unavailable"
      )
    : new ApiError("internal_error", "Internal server error")
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return function handleError(error, request, response, _next) {
    const { code, message, details } = convertToApiError(error, logger)
    // The route's pattern stands in for the URL, whose query string may hold personal data.
    logger.info(
      { method: request.method, route: request.route?.path, code },
      "request refused"
    )

    if (details.retryAfter !== undefined) {
      response.set("Retry-After", String(details.retryAfter))
    }
    response
      .status(ERROR_STATUS[code])
      .json({ code, message, ...details } satisfies ErrorBody)
  }
}
