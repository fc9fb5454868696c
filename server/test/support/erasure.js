import { randomUUID } from "node:crypto"
import pg from "pg"
import { sendMessage } from "../../src/chat/messages/sendMessage"
import { createUserContext } from "../../src/context"
import {
  acceptQuote,
  createPhonedInRequest,
  createRequest,
  declineQuote,
  sendQuote,
  setRequestStatus,
  uploadPhoto,
} from "./requests"
import {
  bookVisit,
  cancelVisit,
  finishVisit,
  offerSlots,
  requestAnotherTime,
  updateVisit,
} from "./scheduling"
import { receiveCode, saveConfirmedEmail, verifyCode } from "./signInCalls"
import { createCustomer } from "./users"

export const MARKER = "Zanzibar"
export const MARKED_ADDRESS = {
  label: MARKER,
  line: MARKER,
  city: MARKER,
  accessNotes: MARKER,
  lat: 44.49876543,
  lng: 11.34876543,
}
export const MARKED_REQUEST = { title: MARKER, description: `About ${MARKER}` }

const MARKED_REASON = { reason: MARKER }
const SIGNATURE = [[[597, 293]]]
const QUOTE = {
  notes: MARKER,
  lines: [
    {
      description: MARKER,
      quantityThousandths: 1000,
      unitPriceCents: 10_000,
      vatBasisPoints: 2200,
    },
  ],
}

/** Matches the marker, the coordinates, the signature and the number of `customer`. */
export function createTracePattern(customer) {
  return new RegExp(
    `${MARKER}|44\\.49876|11\\.34876|\\[597, ?293|${customer.phone.slice(3)}`,
    "i"
  )
}

async function sendMarkedMessage(server, user, threadId) {
  const { context } = server
  const actor = await context.authenticator.authenticate(
    await user.getAccessToken()
  )
  const { id: photoId } = await uploadPhoto(user, { threadId })
  await sendMessage(await createUserContext(context, actor), {
    clientId: randomUUID(),
    threadId,
    text: MARKER,
    photoId,
  })
}

async function createMarkedRequest(server, customer, staff) {
  const photo = await uploadPhoto(customer)
  const request = await createRequest(customer, {
    ...MARKED_REQUEST,
    photoIds: [photo.id],
  })
  await staff.call("addPrivateNote", {
    params: request,
    body: { text: MARKER },
  })
  for (const user of [customer, staff]) {
    await sendMarkedMessage(server, user, request.threadId)
  }
  await acceptQuote(customer, await sendQuote(staff, request, QUOTE))
  return request
}

/** Takes `request` through every action that has a reason, then completes it with a signed report. */
async function completeRequest(customer, staff, request) {
  await offerSlots(staff, request, ["2027-03-02T09:00"])
  await customer.call("declineSlots", { params: request, body: MARKED_REASON })

  const firstVisit = await bookVisit(staff, request, "2027-03-02T11:00")
  await requestAnotherTime(customer, firstVisit, MARKED_REASON)
  await declineQuote(
    customer,
    await sendQuote(staff, request, QUOTE),
    MARKED_REASON
  )
  await cancelVisit(customer, firstVisit, MARKED_REASON)
  await updateVisit(staff, await bookVisit(staff, request, "now"), {
    action: "no_access",
    ...MARKED_REASON,
  })

  const photo = await uploadPhoto(staff)
  await finishVisit(staff, await bookVisit(staff, request, "now"), {
    report: {
      workDone: MARKER,
      parts: MARKER,
      photoIds: [photo.id],
      signature: SIGNATURE,
    },
  })
}

/**
 * Creates a customer with `MARKER` in every field that they or `staff` can type, attached and
 * unattached photos, a `completedRequest`, and a `scheduledRequest` with its `upcomingVisit`.
 */
export async function createMarkedCustomer(server, staff) {
  const customer = await createCustomer(
    server,
    `Anna ${MARKER}`,
    MARKED_ADDRESS
  )
  const { phone } = customer
  await verifyCode(server, phone, await receiveCode(server, phone), {
    deviceName: MARKER,
  })
  await saveConfirmedEmail(
    server,
    customer,
    `${MARKER.toLowerCase()}@example.com`
  )
  await uploadPhoto(customer)

  const supportThread = await customer.call("getSupportThread")
  for (const user of [customer, staff]) {
    await sendMarkedMessage(server, user, supportThread.id)
  }

  const phonedInRequest = await createPhonedInRequest(staff, phone, {
    ...MARKED_REQUEST,
    fullName: MARKER,
    address: MARKED_ADDRESS,
  })
  await setRequestStatus(staff, phonedInRequest, "cancelled", MARKED_REASON)

  const completedRequest = await createMarkedRequest(server, customer, staff)
  await completeRequest(customer, staff, completedRequest)
  const scheduledRequest = await createMarkedRequest(server, customer, staff)
  const upcomingVisit = await bookVisit(
    staff,
    scheduledRequest,
    "2027-03-03T09:00"
  )
  await staff.call("listRequests", { query: { q: MARKER } })

  return {
    ...customer,
    supportThread,
    completedRequest,
    scheduledRequest,
    upcomingVisit,
  }
}

/** Lists the tables, of any schema in the catalogue, that have a row matching `pattern`. */
export async function listMatchingTables({ db }, pattern) {
  const tables = await db.query(
    `SELECT nspname, relname FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
     WHERE relkind IN ('r', 'm') AND nspname NOT IN ('pg_catalog', 'information_schema')
     ORDER BY relname`
  )
  const matchingTables = []
  for (const { nspname, relname } of tables) {
    const tableName = [nspname, relname].map(pg.escapeIdentifier).join(".")
    const rows = await db.query(
      `SELECT record::text AS text FROM ${tableName} record`
    )
    if (rows.some(({ text }) => pattern.test(text))) {
      matchingTables.push(relname)
    }
  }
  return matchingTables
}
