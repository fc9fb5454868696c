import { HttpStatusCode, isAxiosError, type AxiosInstance } from "axios"
import type { TokenManager } from "./tokenManager"

const BEARER_PREFIX = "Bearer "

export function formatBearerHeader(accessToken: string): string {
  return BEARER_PREFIX + accessToken
}

/** Adds the bearer token to `baseHttp`'s calls, and repeats a 401 once after a refresh. */
export function createAuthorizedHttp(
  baseHttp: AxiosInstance,
  tokens: TokenManager
): AxiosInstance {
  const http = baseHttp.create()

  http.interceptors.request.use(
    (config) => {
      const credentials = tokens.getCredentials()
      if (credentials) {
        config.signal = credentials.signal
        config.headers.Authorization = formatBearerHeader(
          credentials.getAccessToken()
        )
      }
      return config
    },
    null,
    { synchronous: true }
  )

  http.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error)) throw error
    const { config, response } = error
    if (response?.status !== HttpStatusCode.Unauthorized) throw error

    const credentials = tokens.getCredentials()
    if (!credentials || config?.signal !== credentials.signal) throw error

    const header = String(config.headers.Authorization)
    const staleToken = header.slice(BEARER_PREFIX.length)
    const accessToken = await credentials.refreshAccessToken(staleToken)
    config.headers.Authorization = formatBearerHeader(accessToken)
    return baseHttp.request(config)
  })

  return http
}
