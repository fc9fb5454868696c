import { shouldNotify } from "services/live/notifications"
import { expect, test } from "vitest"

const CUSTOMER = { id: "anna", role: "customer", pushEnabled: true }
const TECHNICIAN = { id: "marco", role: "staff", pushEnabled: true }
const PROFILE = { name: "Profile" }
const STAFF_MESSAGE = {
  type: "message:new",
  requestId: "request",
  message: { threadId: "thread", senderRole: "staff" },
}

function createChange(kind, fields) {
  const event = { kind, actorId: "giulia", area: "climate", details: {} }
  return {
    type: "request:changed",
    requestId: "request",
    event: { ...event, ...fields },
  }
}

test.each([
  ["another screen", true, PROFILE],
  ["the background", true, undefined],
  ["another chat", true, { name: "Chat", params: { threadId: "other" } }],
  ["the support chat", true, { name: "Chat", params: {} }],
  ["its own chat", false, { name: "Chat", params: { threadId: "thread" } }],
])("a message that arrives in %s notifies: %s", (_name, expected, route) => {
  expect(shouldNotify(STAFF_MESSAGE, CUSTOMER, route)).toBe(expected)
})

test("a colleague's reply does not notify staff", () => {
  expect(shouldNotify(STAFF_MESSAGE, TECHNICIAN, PROFILE)).toBe(false)
})

test("a change to the request on screen does not notify", () => {
  const route = { name: "RequestDetail", params: { requestId: "request" } }

  expect(shouldNotify(createChange("quote_sent"), CUSTOMER, route)).toBe(false)
})

test("the user's own action does not notify", () => {
  const frame = createChange("quote_accepted", { actorId: CUSTOMER.id })

  expect(shouldNotify(frame, CUSTOMER, PROFILE)).toBe(false)
})

test.each([
  [{ technicianId: "marco" }, true],
  [{ technicianId: "sara", previousTechnicianId: "marco" }, true],
  [{ technicianId: "sara", previousTechnicianId: "davide" }, false],
])("a visit reassigned with %j notifies Marco: %s", (details, expected) => {
  const frame = createChange("visit_reassigned", { details })

  expect(shouldNotify(frame, TECHNICIAN, PROFILE)).toBe(expected)
})

test.each([
  ["emergency_electrical", true],
  ["climate", false],
])(
  "staff seeing a request in %s notifies its customer: %s",
  (area, expected) => {
    const frame = createChange("request_seen", { area })

    expect(shouldNotify(frame, CUSTOMER, PROFILE)).toBe(expected)
  }
)
