import querystring from "node:querystring"
import nodemailer from "nodemailer"
import { getUrlHost, isLoopbackHost } from "../settings/hosts"
import { DeliveryError } from "./DeliveryError"
import type { MailSender } from "./types"

const DEFAULT_TIMEOUT_MS = 10_000

export interface SmtpSettings {
  /** `smtp://` upgrades with STARTTLS, and `smtps://` starts in TLS. */
  url: string
  from: string
}

function convertSmtpError(error: {
  responseCode?: number
  code?: string
}): DeliveryError {
  if (error.responseCode) {
    return new DeliveryError(`mail_status_${error.responseCode}`)
  }
  return new DeliveryError(
    error.code === "ETIMEDOUT" ? "mail_timeout" : "mail_unreachable"
  )
}

export function getSmtpConnectionOptions(smtpUrl: string) {
  const url = new URL(smtpUrl)
  const host = getUrlHost(url)
  const isLoopback = isLoopbackHost(host)
  return {
    host,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    // A local relay usually offers a self-signed certificate.
    ignoreTLS: isLoopback,
    auth: url.username
      ? {
          user: querystring.unescape(url.username),
          pass: querystring.unescape(url.password),
        }
      : undefined,
  }
}

export function createSmtpSender(
  { url, from }: SmtpSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS
): MailSender {
  const transport = nodemailer.createTransport({
    ...getSmtpConnectionOptions(url),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  })

  return {
    async sendMail({ to, ...content }) {
      await transport
        // An address object is never parsed as a list of recipients.
        .sendMail({ ...content, from, to: { name: "", address: to } })
        .catch((error) => Promise.reject(convertSmtpError(error)))
    },
  }
}
