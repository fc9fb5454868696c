import { findLatestCode } from "../../../dev/sentMessage"

export function requestCode(server, phone, fields) {
  return server.anonymous.send("requestCode", { body: { phone, ...fields } })
}

export function verifyCode(server, phone, code, fields) {
  return server.anonymous.send("verifyCode", {
    body: { phone, code, ...fields },
  })
}

export function refreshSession(server, { refreshToken }) {
  return server.anonymous.send("refreshSession", { body: { refreshToken } })
}

/** Requests a code by SMS and resolves with it. */
export async function receiveCode(server, phone) {
  await server.anonymous.call("requestCode", { body: { phone } })
  return findLatestCode(server.texts, phone)
}

export function createWrongCode(code) {
  return code === "000000" ? "000001" : "000000"
}

export async function saveConfirmedEmail(server, user, email) {
  await user.call("updateMe", { body: { email } })
  await user.call("sendEmailCode")
  return user.call("confirmEmail", {
    body: { code: findLatestCode(server.mails, email) },
  })
}
