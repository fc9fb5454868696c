import { once } from "node:events"
import { text } from "node:stream/consumers"
import { SMTPServer } from "smtp-server"
import { onTestFinished } from "vitest"

/** Starts a mail server on loopback for one test. `options` go to smtp-server. */
export async function startSmtpServer(options) {
  const mails = []
  const smtpServer = new SMTPServer({
    logger: false,
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, user, secure }, callback) {
      mails.push({
        from: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
        user,
        isSecure: secure,
      })
      callback()
    },
    ...options,
  })
  // A client that refuses the certificate or gives up surfaces here.
  smtpServer.on("error", () => {})
  const listener = smtpServer.listen(0, "127.0.0.1")
  await once(listener, "listening")
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)))
  return { address: `127.0.0.1:${listener.address().port}`, mails }
}
