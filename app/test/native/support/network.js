import { fileURLToPath } from "node:url"
import axios, { AxiosError } from "axios"
import NodeWebSocket from "ws"
import { phone } from "../fakes/phone"

/** The address that the app is launched with. A release accepts only https. */
export const SERVER_URL = "https://fusewell.test"

const MULTIPART_BOUNDARY = "fusewell-test-boundary"

/** Encodes React Native's FormData as its native networking does. Every file holds `fileBytes`. */
function encodeForm(form, fileBytes) {
  const chunks = form.getParts().flatMap(({ headers, string, uri }) => {
    if (uri && !phone.files.has(fileURLToPath(uri))) {
      throw new Error(`No file exists at uri "${uri}".`)
    }
    return [
      `--${MULTIPART_BOUNDARY}\r\n`,
      ...Object.entries(headers).map(
        ([name, value]) => `${name}: ${value}\r\n`
      ),
      "\r\n",
      uri ? fileBytes : string,
      "\r\n",
    ]
  })
  return new Blob([...chunks, `--${MULTIPART_BOUNDARY}--\r\n`], {
    type: `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
  })
}

/** Routes the phone's requests, downloads and sockets for `SERVER_URL` to `server`. */
export function connectPhone(server) {
  function toLoopbackUrl(url) {
    const httpsUrl = url.replace(/^wss:/, "https:")
    if (!httpsUrl.startsWith(`${SERVER_URL}/`)) {
      throw new Error(`The app requested "${url}", outside ${SERVER_URL}.`)
    }
    return httpsUrl.replace(SERVER_URL, server.url)
  }

  phone.serveRequest = async (config) => {
    const isUpload = config.data instanceof FormData
    // As in axios's XMLHttpRequest adapter, a form sets its own content type.
    if (isUpload) config.headers.delete("Content-Type")
    const reply = await fetch(toLoopbackUrl(axios.getUri(config)), {
      method: config.method.toUpperCase(),
      headers: config.headers.toJSON(),
      body: isUpload ? encodeForm(config.data, server.photoBytes) : config.data,
    })
    const response = {
      config,
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      data: await reply.text(),
    }
    if (config.validateStatus(reply.status)) return response
    throw new AxiosError(
      reply.statusText,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response
    )
  }

  phone.serveDownload = async ({ fromUrl, headers }) => {
    const reply = await fetch(toLoopbackUrl(fromUrl), { headers })
    return { statusCode: reply.status, size: (await reply.blob()).size }
  }

  globalThis.WebSocket = class extends NodeWebSocket {
    constructor(url) {
      super(toLoopbackUrl(url))
      // Node throws an error event that has no listener. React Native only closes the socket.
      this.on("error", () => {})
    }
  }
}
