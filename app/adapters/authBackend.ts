import type { AxiosInstance } from "axios"
import { callRoute } from "services/api/callRoute"
import type { AuthBackend } from "services/ports/AuthBackend"

export function createAuthBackend(http: AxiosInstance): AuthBackend {
  return {
    requestCode: (body) => callRoute(http, "requestCode", { body }),
    verifyCode: (body) => callRoute(http, "verifyCode", { body }),
    refreshSession: (refreshToken) =>
      callRoute(http, "refreshSession", { body: { refreshToken } }),
    signOut: (refreshToken) =>
      callRoute(http, "signOut", { body: { refreshToken } }),
  }
}
