import { computeKeyedHash } from "../keyedHash"

/** What a one-time code proves. */
export interface CodeSubject {
  /** The phone number or user id that resend waits, wrong attempts and locks count against. */
  ownerId: string
  /** The phone number or e-mail address that the code is valid for. */
  recipient: string
}

export function createSignInSubject(phone: string): CodeSubject {
  return { ownerId: phone, recipient: phone }
}

export function computeCodeKey(
  tokenSecret: string,
  subject: CodeSubject
): Buffer {
  return computeKeyedHash(tokenSecret, "code_key", subject.ownerId)
}

export function computeCodeHash(
  tokenSecret: string,
  subject: CodeSubject,
  code: string
): Buffer {
  return computeKeyedHash(tokenSecret, "code", subject.recipient, code)
}
