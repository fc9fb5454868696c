import {
  codeReceiptSchema,
  refreshTokenBodySchema,
  requestCodeSchema,
  signInResultSchema,
  tokenPairSchema,
  verifyCodeSchema,
} from "../schemas/auth"
import type { RouteTable } from "./definition"

export const authRoutes = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "Send a sign-in code",
    access: "public",
    body: requestCodeSchema,
    response: codeReceiptSchema,
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a sign-in code for tokens",
    access: "public",
    body: verifyCodeSchema,
    response: signInResultSchema,
  },
  refreshSession: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Rotate the token pair",
    access: "public",
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/logout",
    summary: "End the session of a refresh token",
    access: "public",
    body: refreshTokenBodySchema,
  },
} as const satisfies RouteTable
