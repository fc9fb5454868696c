import { LIMITS } from "@fusewell/contract"

/** A text or a mail that the server handed to a recording sender. */
export interface SentMessage {
  channel: "sms" | "email"
  to: string
  text: string
  subject?: string
  html?: string
}

const ONE_TIME_CODE = new RegExp(
  `(?<![\\d#+])\\d{${LIMITS.oneTimeCodeLength}}(?!\\d)`
)

export function findOneTimeCode({
  text,
}: Pick<SentMessage, "text">): string | undefined {
  return ONE_TIME_CODE.exec(text)?.[0]
}

export function findLatestCode(
  messages: Pick<SentMessage, "to" | "text">[],
  recipient: string
): string {
  const code = messages
    .filter(({ to }) => to === recipient)
    .map(findOneTimeCode)
    .findLast((candidate) => candidate !== undefined)
  if (!code) throw new Error(`No one-time code was sent to ${recipient}`)
  return code
}
