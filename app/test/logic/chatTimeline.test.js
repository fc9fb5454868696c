import { buildTimeline } from "screens/common/ChatScreen/buildTimeline"
import { splitPhoneNumbers } from "screens/common/ChatScreen/splitPhoneNumbers"
import { expect, test } from "vitest"

const USER = { id: "anna", fullName: "Anna Ferri", role: "customer" }

/** `time` is a day of March 2027 and a time in the device's zone, such as `01T09:00`. */
function toInstant(time) {
  return new Date(`2027-03-${time}`).toISOString()
}

function createMessage(sequence, time, fields) {
  return {
    sequence,
    clientId: `client-${sequence}`,
    senderId: USER.id,
    text: `message ${sequence}`,
    sentAt: toInstant(time),
    state: "sent",
    ...fields,
  }
}

function createEvent(kind, time) {
  return { id: kind, kind, createdAt: toInstant(time) }
}

function createOutboxItem(clientId, time, errorCode = null) {
  return { clientId, text: clientId, createdAt: toInstant(time), errorCode }
}

function buildRows(oldestFirst, { events = [], outboxItems = [] } = {}) {
  const messages = oldestFirst.toReversed()
  return buildTimeline({ messages, events, outboxItems, user: USER })
}

function listLabels(rows) {
  return rows.map((row) => row.message?.text ?? row.event?.kind ?? "day")
}

function listMessageFlags(rows, name) {
  return rows.filter(({ kind }) => kind === "message").map((row) => row[name])
}

test("labels each day once", () => {
  const rows = buildRows([
    createMessage(1, "01T09:00"),
    createMessage(2, "01T23:59"),
    createMessage(3, "02T00:00"),
  ])

  expect(listLabels(rows)).toEqual([
    "day",
    "message 1",
    "message 2",
    "day",
    "message 3",
  ])
})

test("starts a run at another sender or after three minutes", () => {
  const rows = buildRows([
    createMessage(1, "01T09:00"),
    createMessage(2, "01T09:02"),
    createMessage(3, "01T09:03"),
    createMessage(4, "01T09:03", { senderId: "marco" }),
  ])

  expect(listMessageFlags(rows, "startsRun")).toEqual([true, false, true, true])
})

test("shows the state wherever it changes within a run", () => {
  const rows = buildRows([
    createMessage(1, "01T09:00", { state: "read" }),
    createMessage(2, "01T09:00", { state: "read" }),
    createMessage(3, "01T09:00"),
  ])

  expect(listMessageFlags(rows, "showsState")).toEqual([false, true, true])
})

test("shows the state of every failed message", () => {
  const outboxItems = ["first", "second"].map((clientId) =>
    createOutboxItem(clientId, "01T09:00", "not_found")
  )

  const rows = buildRows([], { outboxItems })

  expect(listMessageFlags(rows, "showsState")).toEqual([true, true])
})

test("orders events by time, and unsent messages last", () => {
  const rows = buildRows(
    [createMessage(1, "01T09:00"), createMessage(2, "01T11:00")],
    {
      events: [
        createEvent("quote_sent", "01T10:00"),
        createEvent("quote_accepted", "01T12:00"),
      ],
      outboxItems: [createOutboxItem("unsent", "01T08:00")],
    }
  )

  expect(listLabels(rows)).toEqual([
    "day",
    "message 1",
    "quote_sent",
    "message 2",
    "quote_accepted",
    "unsent",
  ])
})

test("a partly loaded thread starts with its oldest loaded message", () => {
  const events = [createEvent("request_submitted", "01T08:00")]

  const rows = buildRows([createMessage(31, "01T09:00")], { events })

  expect(listLabels(rows)).toEqual(["message 31"])
})

test("shows a message once when its ack was lost", () => {
  const outboxItems = [createOutboxItem("client-1", "01T09:00")]

  const rows = buildRows([createMessage(1, "01T09:00")], { outboxItems })

  expect(listLabels(rows)).toEqual(["day", "message 1"])
})

test.each([
  ["Chiama il 333 123 4567, grazie", ["+393331234567"]],
  ["051 1234567 or +44 7400 123456", ["+390511234567", "+447400123456"]],
  ["€1.234,56 for #1042 on 12/03/2027 at 09:30", []],
])("finds the phone numbers in %j", (text, expectedPhones) => {
  const segments = splitPhoneNumbers(text, "IT")

  expect(segments.flatMap(({ phone }) => phone ?? [])).toEqual(expectedPhones)
  expect(segments.map((segment) => segment.text).join("")).toBe(text)
})
