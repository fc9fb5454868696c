import type { Mail, MailSender, SmsSender, TextMessage } from "@fusewell/server"

export interface RecordingSenders {
  smsSender: SmsSender
  mailSender: MailSender
  texts: TextMessage[]
  mails: Mail[]
}

/** Senders that keep each message in memory and deliver nothing. */
export function createRecordingSenders(): RecordingSenders {
  const texts: TextMessage[] = []
  const mails: Mail[] = []
  return {
    texts,
    mails,
    smsSender: {
      async sendSms(message) {
        texts.push(message)
      },
    },
    mailSender: {
      async sendMail(mail) {
        mails.push(mail)
      },
    },
  }
}

/** Returns the last one-time code among the `messages` sent to `recipient`. */
export function findLatestCode(
  messages: (TextMessage | Mail)[],
  recipient: string
): string {
  const code = messages
    .filter(({ to }) => to === recipient)
    .flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? [])
    .at(-1)
  if (!code) throw new Error(`No one-time code was sent to ${recipient}`)
  return code
}
