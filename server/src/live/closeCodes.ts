import { CLOSE_CODE_UNAUTHENTICATED } from "@fusewell/contract"
import type { ApiError } from "../http/ApiError"

export const CLOSE_CODE_GOING_AWAY = 1001
export const CLOSE_CODE_POLICY_VIOLATION = 1008
export const CLOSE_CODE_TRY_AGAIN_LATER = 1013

/** Only a refused token may look like one: the app refreshes its session on 4401. */
export function getCloseCode(error: ApiError): number {
  return error.code === "unauthenticated"
    ? CLOSE_CODE_UNAUTHENTICATED
    : CLOSE_CODE_TRY_AGAIN_LATER
}
