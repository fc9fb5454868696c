import { once } from "node:events"
import http from "node:http"
import type { AddressInfo } from "node:net"
import type { TextMessage } from "@fusewell/server"

export const GATEWAY_PASSWORD = "gateway-password"

export interface SmsGateway {
  /** A value for `SMS_GATEWAY_URL`. */
  url: string
  /** The query parameters of each accepted call. */
  texts: (TextMessage & Record<string, string>)[]
  /** Answers an authorized call. Replace it to delay or refuse. */
  sendReply(response: http.ServerResponse): void
  close(): Promise<void>
}

/** Starts an HTTP server on loopback that answers as Kannel's `sendsms` does. */
export async function startSmsGateway(): Promise<SmsGateway> {
  const server = http.createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? "", gateway.url)
    const {
      password,
      to = "",
      text = "",
      ...parameters
    } = Object.fromEntries(searchParams)
    if (password !== GATEWAY_PASSWORD) {
      response.writeHead(403).end("Authorization failed for sendsms")
      return
    }
    gateway.texts.push({ to, text, ...parameters })
    gateway.sendReply(response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const { port } = server.address() as AddressInfo

  const gateway: SmsGateway = {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=fusewell&password=${GATEWAY_PASSWORD}`,
    texts: [],
    sendReply: (response) =>
      response.writeHead(202).end("0: Accepted for delivery"),
    async close() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
  return gateway
}
