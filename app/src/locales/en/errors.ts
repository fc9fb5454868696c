import type { ErrorCode } from "@fusewell/contract"

const messagesByCode: Record<ErrorCode | "network_error", string> = {
  network_error: "We couldn't connect. Check your signal and try again.",
  invalid_input: "Some details aren't right. Check them and try again.",
  invalid_photo: "We couldn't read that photo. Try another one.",
  wrong_code: "That code isn't right. Check it and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  nonexistent_time: "The clocks go forward at that time. Pick another one.",
  start_in_past: "That time has passed. Pick a later one.",
  unauthenticated: "Sign in again to continue.",
  session_expired: "You've been away a while. Sign in again to continue.",
  session_revoked: "This phone was signed out. Sign in again to continue.",
  account_deleted: "This account has been deleted.",
  forbidden: "Your account isn't allowed to do that.",
  not_found: "We couldn't find that. It may have been removed.",
  address_not_found: "That address has been removed. Choose another one.",
  photo_not_found: "A photo is no longer available. Attach it again.",
  invalid_status:
    "This has changed in the meantime, so that's no longer possible.",
  stale_update: "Someone has just changed this. Check it and try again.",
  limit_reached: "You've reached the limit. Remove one before adding another.",
  quote_expired: "This quote has expired.",
  quote_not_open: "This quote has already been answered or replaced.",
  quote_not_accepted: "The quote has to be accepted first.",
  slot_unavailable: "Slot no longer available",
  technician_unavailable: "The technician isn't free at that time.",
  phone_in_use: "That number already belongs to another account.",
  customer_signed_in:
    "The customer has signed in, so their number can't be changed.",
  last_owner: "The firm needs an owner. Make someone else an owner first.",
  has_upcoming_visits:
    "There are still upcoming visits. Reassign them to another technician first.",
  payload_too_large: "That's too large to send.",
  rate_limited: "Too many attempts. Wait a little and try again.",
  resend_too_soon: "We've just sent a code. Wait a moment before asking again.",
  sign_in_locked: "Too many wrong codes. Try again in 15 minutes.",
  internal_error: "Something went wrong on our side. Try again.",
  delivery_failed: "We couldn't send the code. Try again shortly, or call us.",
  service_unavailable:
    "The service isn't available right now. Try again shortly.",
}

export const errors = {
  ...messagesByCode,
  startFailed: {
    title: "Fusewell couldn't start",
    message:
      "Try again. If it keeps happening, free up some space and restart your phone.",
  },
  validation: {
    required: "Fill in this field.",
    tooShort: "Use at least {{minimum}} characters.",
    tooLong: "Use at most {{maximum}} characters.",
    tooFew: "Choose at least {{minimum}}.",
    tooMany: "Choose at most {{maximum}}.",
    tooLow: "This value is too low.",
    tooHigh: "This value is too high.",
    email: "Enter an e-mail address such as name@example.com.",
    phone: "Enter a valid phone number.",
    text: "This contains a character that we can't save.",
    invalid: "Check this value.",
  },
}
