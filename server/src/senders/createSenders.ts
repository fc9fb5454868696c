import type { ServerContext } from "../context"
import { createKannelSender } from "./kannelSender"
import { createMailToSmsSender } from "./mailToSmsSender"
import { createSmtpSender, type SmtpSettings } from "./smtpSender"

export type SenderSettings =
  | { smsGatewayUrl: string; smtp?: SmtpSettings }
  | { smsAddressTemplate: string; smtp: SmtpSettings }

export function createSenders(
  settings: SenderSettings
): Pick<ServerContext, "smsSender" | "mailSender"> {
  if ("smsGatewayUrl" in settings) {
    return {
      smsSender: createKannelSender(settings.smsGatewayUrl),
      mailSender: settings.smtp && createSmtpSender(settings.smtp),
    }
  }
  const mailSender = createSmtpSender(settings.smtp)
  return {
    smsSender: createMailToSmsSender(settings.smsAddressTemplate, mailSender),
    mailSender,
  }
}
