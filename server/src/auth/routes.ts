import type { RouteHandlers } from "../http/handlers"
import { requestCode } from "./requestCode"
import { signOut } from "./sessions/endSessions"
import { refreshSession } from "./sessions/refreshSession"
import { verifyCode } from "./verifyCode"

export const authHandlers = {
  requestCode,
  verifyCode,
  refreshSession,
  signOut,
} satisfies Partial<RouteHandlers>
