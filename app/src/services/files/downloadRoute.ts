import type { RouteInput, RouteName } from "@fusewell/contract"
import { HttpStatusCode } from "axios"
import { ApiError, type ApiErrorCode } from "services/api/ApiError"
import { buildRequestConfig } from "services/api/callRoute"
import type { EngineContext } from "services/engine/types"
import type { FileStore } from "services/ports/FileStore"
import { formatBearerHeader } from "services/session/authorizedHttp"
import { createSessionEndedError } from "services/session/tokenManager"

/** The file store reports only the status of a refused download. */
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  [HttpStatusCode.NotFound]: "not_found",
  [HttpStatusCode.TooManyRequests]: "rate_limited",
}

/** Downloads a route's file to `path` and resolves with its URI. Rejects with an `ApiError`. */
export async function downloadRoute<Name extends RouteName>(
  { services: { files }, http, tokens }: EngineContext,
  name: Name,
  input: RouteInput<Name>,
  path: string
): Promise<string> {
  const credentials = tokens.getCredentials()
  if (!credentials) throw createSessionEndedError()
  const url = http.getUri(buildRequestConfig(name, input))

  function downloadFile(accessToken: string): Promise<number> {
    const headers = { Authorization: formatBearerHeader(accessToken) }
    return files.downloadFile({ url, headers, path }).catch((error) => {
      throw new ApiError({ code: "network_error", message: String(error) })
    })
  }

  const accessToken = credentials.getAccessToken()
  let status = await downloadFile(accessToken)
  if (status === HttpStatusCode.Unauthorized) {
    status = await downloadFile(
      await credentials.refreshAccessToken(accessToken)
    )
  }
  // A download cannot be cancelled, so it may end after the wipe.
  if (credentials.signal.aborted) await files.removeFile(path)

  const uri = status === HttpStatusCode.Ok && (await files.getFileUri(path))
  if (uri) return uri
  throw new ApiError({
    code: CODES_BY_STATUS[status] ?? "service_unavailable",
    message: `The download of ${name} ended with status ${status} and no file`,
  })
}

export async function clearDirectory(
  files: FileStore,
  directory: string
): Promise<void> {
  for (const { path } of await files.listFiles(directory)) {
    await files.removeFile(path)
  }
}
