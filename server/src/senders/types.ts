export interface TextMessage {
  /** An E.164 number. */
  to: string
  text: string
}

export interface Mail {
  to: string
  subject: string
  text: string
  html?: string
}

export interface SmsSender {
  /** Resolves once the gateway has accepted `message`, and rejects otherwise. */
  sendSms(message: TextMessage): Promise<void>
}

export interface MailSender {
  /** Resolves once the mail server has accepted `mail`, and rejects otherwise. */
  sendMail(mail: Mail): Promise<void>
}
