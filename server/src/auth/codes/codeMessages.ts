import type { Language } from "@fusewell/contract"
import type { ServerContext } from "../../context"
import type { FirmRecord } from "../../firm/queries"
import { ApiError } from "../../http/ApiError"
import { getTranslator } from "../../locales/i18n"
import { composeMail } from "../../senders/composeMail"
import type { Mail, MailSender, TextMessage } from "../../senders/types"
import { CODE_LIFETIME_MIN } from "./sendCode"

interface CodeMessageFields {
  to: string
  code: string
  language: Language
  firm: FirmRecord
}

export function requireMailSender({ mailSender }: ServerContext): MailSender {
  if (!mailSender) {
    throw new ApiError("delivery_failed", "No mail server is configured")
  }
  return mailSender
}

export function composeSignInText({
  to,
  code,
  language,
  firm,
}: CodeMessageFields): TextMessage {
  const t = getTranslator(language, "auth")
  return {
    to,
    text: t("signInText", {
      code,
      firmName: firm.name,
      minutes: CODE_LIFETIME_MIN,
    }),
  }
}

export function composeCodeMail(
  template: "signInMail" | "confirmationMail",
  { to, code, language, firm }: CodeMessageFields
): Mail {
  const t = getTranslator(language, "auth")
  return composeMail(firm, {
    to,
    language,
    subject: t(`${template}.subject`, { firmName: firm.name }),
    blocks: [
      { style: "body", text: t(`${template}.instruction`) },
      { style: "highlight", text: code },
      {
        style: "footnote",
        text: t("mailFootnote", { minutes: CODE_LIFETIME_MIN }),
      },
    ],
  })
}
