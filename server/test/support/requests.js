import sharp from "sharp"

export const REQUEST_FIELDS = {
  type: "intervention",
  area: "electrical",
  siteType: "residential",
  title: "Breaker keeps tripping",
  description: "The main breaker trips when the oven is on.",
}

/** Sends a request at the customer's saved address, and resolves with its detail. */
export function createRequest(customer, fields = {}) {
  return customer.call("createRequest", {
    body: { ...REQUEST_FIELDS, addressId: customer.address.id, ...fields },
  })
}

export function createPhonedInRequest(staff, phone, fields = {}) {
  const address = { label: "Home", line: "Via Marsala 8", city: "Imola" }
  return staff.call("createPhonedInRequest", {
    body: {
      ...REQUEST_FIELDS,
      phone,
      fullName: "Elena Conti",
      address,
      ...fields,
    },
  })
}

export function correctPhone(staff, request, phone) {
  return staff.call("correctCustomerPhone", {
    params: { id: request.id },
    body: { phone },
  })
}

export function getRequest(user, request) {
  return user.call("getRequest", { params: { id: request.id } })
}

/** Follows the cursor to the end of the list. */
export async function listAllRequests(user, query) {
  const { items, nextCursor } = await user.call("listRequests", { query })
  if (!nextCursor) return items
  return [
    ...items,
    ...(await listAllRequests(user, { ...query, cursor: nextCursor })),
  ]
}

export function setRequestStatus(user, request, status, fields = {}) {
  return user.call("setRequestStatus", {
    params: { id: request.id },
    body: { status, ...fields },
  })
}

export function sendQuote(staff, request, body = { amountCents: 25_000 }) {
  return staff.call("sendQuote", { params: { id: request.id }, body })
}

export function acceptQuote(customer, quote) {
  return customer.call("acceptQuote", { params: { id: quote.id } })
}

export function declineQuote(customer, quote, body = {}) {
  return customer.call("declineQuote", { params: { id: quote.id }, body })
}

/** Returns a sharp pipeline for a plain image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
}

/** Uploads `content`, by default a small JPEG. */
export async function uploadPhoto(user, body = {}, content) {
  const file = new Blob([content ?? (await createImage().jpeg().toBuffer())])
  return user.call("uploadPhoto", { body, file })
}

export function createQuoteLine(description, unitPriceCents, fields = {}) {
  return {
    description,
    unitPriceCents,
    quantityThousandths: 1000,
    vatBasisPoints: 2200,
    ...fields,
  }
}
