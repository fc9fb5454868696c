import { decodeJwt } from "jose"
import { createApiClient } from "../../../dev/apiClient"
import { findLatestCode } from "../../../dev/sentMessage"
import { OWNER_PHONE } from "./startTestServer"

let phoneCount = 0

export function createPhoneNumber() {
  phoneCount += 1
  return `+39340${String(phoneCount).padStart(7, "0")}`
}

/**
 * Signs in over HTTP. The result is an API client (`call`, `send`) with the user's
 * fields. Its access token follows the clock, so a test can move time freely.
 */
export async function signIn(server, phone) {
  await server.anonymous.call("requestCode", { body: { phone } })
  const code = findLatestCode(server.texts, phone)
  const { user, ...tokens } = await server.anonymous.call("verifyCode", {
    body: { phone, code },
  })

  const sessionId = decodeJwt(tokens.accessToken).sub
  function getAccessToken() {
    return server.context.authenticator.signAccessToken(sessionId)
  }
  return {
    ...user,
    ...createApiClient(server.url, getAccessToken),
    tokens,
    sessionId,
    getAccessToken,
  }
}

export function signInOwner(server) {
  return signIn(server, OWNER_PHONE)
}

/** Signs up a customer with a name and one saved `address`. */
export async function createCustomer(
  server,
  fullName = "Anna Ferri",
  addressFields = {}
) {
  const customer = await signIn(server, createPhoneNumber())
  const user = await customer.call("updateMe", { body: { fullName } })
  const address = await customer.call("createAddress", {
    body: {
      label: "Home",
      line: "Via dei Tigli 14",
      city: "Bologna",
      ...addressFields,
    },
  })
  return { ...customer, ...user, address }
}

export async function createTechnician(server, owner, fields = {}) {
  const phone = createPhoneNumber()
  await owner.call("addStaffMember", {
    body: { phone, fullName: "Marco Bianchi", ...fields },
  })
  return signIn(server, phone)
}
