import { TZDate } from "@date-fns/tz"
import { formatPhone, type Language } from "@fusewell/contract"
import type { Locale } from "date-fns"
import { format } from "date-fns/format"
import { enGB } from "date-fns/locale/en-GB"
import { it } from "date-fns/locale/it"
import { createFormats } from "../../documents/formats"
import type { FirmRecord } from "../../firm/queries"
import { getTranslator } from "../../locales/i18n"
import { composeMail, type MailContent } from "../../senders/composeMail"
import type { Mail, TextMessage } from "../../senders/types"
import type { Delivery } from "../policy/decideDelivery"
import { TEMPLATE_RULES } from "../policy/templates"

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, it }
const NO_BREAK_SPACE = /\u00a0/g

/** No part holds a customer's name, address or typed text, since gateways and inboxes keep copies. */
function translateParts(
  firm: FirmRecord,
  { content, recipient }: Delivery,
  supportPhone: string
) {
  const { template, time, amountCents, technicianName, requestNumber } = content
  const { language, hasSignedIn } = recipient
  const { action, callerAction = action } = TEMPLATE_RULES[template]
  const t = getTranslator(language, "notices")

  function formatTime(pattern: string) {
    if (!time) return undefined
    return format(new TZDate(time, firm.timeZone), pattern, {
      locale: DATE_LOCALES[language],
    })
  }

  const values = {
    number: requestNumber,
    technicianName,
    supportPhone,
    dateTime: formatTime(t("dateTimePattern")),
    clockTime: formatTime("HH:mm"),
    amount:
      amountCents &&
      createFormats(language, firm.currency).formatMoney(amountCents),
  }
  return {
    heading: t(`templates.${template}.heading`),
    body: t(`templates.${template}.body`, values),
    action: t(`actions.${hasSignedIn ? action : callerAction}`, values),
  }
}

export function composeNoticeText(
  firm: FirmRecord,
  delivery: Delivery
): TextMessage {
  const { body, action } = translateParts(firm, delivery, firm.supportPhone)
  return {
    to: delivery.to,
    // One character outside the GSM alphabet cuts an SMS from 160 characters to 70.
    text: `${firm.name}: ${body} ${action}`.replace(NO_BREAK_SPACE, " "),
  }
}

export function composeNoticeMail(firm: FirmRecord, delivery: Delivery): Mail {
  const {
    to,
    content,
    recipient: { language },
  } = delivery
  const t = getTranslator(language, "notices")
  const { heading, body, action } = translateParts(
    firm,
    delivery,
    formatPhone(firm.supportPhone)
  )
  const blocks: MailContent["blocks"] = [
    { style: "heading", text: heading },
    { style: "body", text: body },
    { style: "callout", text: action },
  ]
  if (!TEMPLATE_RULES[content.template].isMandatory) {
    blocks.push({ style: "footnote", text: t("toggleFootnote") })
  }

  const subject = content.requestNumber
    ? t("requestSubject", { heading, number: content.requestNumber })
    : heading
  return composeMail(firm, {
    to,
    language,
    subject: `${firm.name}: ${subject}`,
    blocks,
  })
}
