/** A failed send. It holds only a code, because the cause may quote a login, a recipient or the text. */
export class DeliveryError extends Error {
  constructor(readonly code: `sms_${string}` | `mail_${string}`) {
    super(code)
  }
}
