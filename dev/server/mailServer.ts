import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"

interface ReceivedMail {
  from: string | undefined
  recipients: string[]
  /** The message as transmitted, with its headers. */
  source: string
  user: string | undefined
  isSecure: boolean
}

export interface MailServer {
  /** `host:port` */
  address: string
  mails: ReceivedMail[]
  close(): Promise<void>
}

/** Starts an SMTP server on loopback that records what it accepts. */
export async function startMailServer(
  options?: SMTPServerOptions
): Promise<MailServer> {
  const mails: ReceivedMail[] = []
  const server = new SMTPServer({
    logger: false,
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope, user, secure }, callback) {
      text(stream).then((source) => {
        mails.push({
          from: envelope.mailFrom ? envelope.mailFrom.address : undefined,
          recipients: envelope.rcptTo.map(({ address }) => address),
          source,
          user,
          isSecure: secure,
        })
        callback()
      }, callback)
    },
    ...options,
  })
  // A client that refuses the certificate or gives up surfaces here.
  server.on("error", () => {})
  const listener = server.listen(0, "127.0.0.1")
  await once(listener, "listening")
  const { port } = listener.address() as AddressInfo

  return {
    address: `127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => server.close(resolve)),
  }
}
