import type { Mail, MailSender, SmsSender, TextMessage } from "@fusewell/server"
import type { SentMessage } from "../sentMessage"

export interface RecordingSenders {
  smsSender: SmsSender
  mailSender: MailSender
  texts: TextMessage[]
  mails: Mail[]
  /** Texts and mails together, in the order sent. */
  sentMessages: SentMessage[]
}

/** Senders that keep each message in memory and deliver nothing. */
export function createRecordingSenders(): RecordingSenders {
  const texts: TextMessage[] = []
  const mails: Mail[] = []
  const sentMessages: SentMessage[] = []
  return {
    texts,
    mails,
    sentMessages,
    smsSender: {
      async sendSms(message) {
        texts.push(message)
        sentMessages.push({ channel: "sms", ...message })
      },
    },
    mailSender: {
      async sendMail(mail) {
        mails.push(mail)
        sentMessages.push({ channel: "email", ...mail })
      },
    },
  }
}
