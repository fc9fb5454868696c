import type { MailSender, SmsSender } from "./types"

export const NUMBER_PLACEHOLDER = "{number}"

/** The placeholder takes the number's digits, country code included, without the plus. */
function fillAddressTemplate(addressTemplate: string, phone: string): string {
  return addressTemplate.replace(NUMBER_PLACEHOLDER, phone.replace("+", ""))
}

export function createMailToSmsSender(
  addressTemplate: string,
  mailSender: MailSender
): SmsSender {
  return {
    // Gateways prepend the subject to the text.
    sendSms: ({ to, text }) =>
      mailSender.sendMail({
        to: fillAddressTemplate(addressTemplate, to),
        subject: "",
        text,
      }),
  }
}
