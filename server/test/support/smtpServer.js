import { onTestFinished } from "vitest"
import { startMailServer } from "../../../dev/server/mailServer"

/** Starts a mail server for one test. `options` go to smtp-server. */
export async function startSmtpServer(options) {
  const mailServer = await startMailServer(options)
  onTestFinished(mailServer.close)
  return mailServer
}
