import { REQUEST_STATUSES } from "@fusewell/contract"
import { beforeAll, describe, expect, test } from "vitest"
import { startTestServer } from "../../server/test/support/testServer"
import { signIn } from "../../server/test/support/users"
import { CUSTOMERS } from "../demo/customers"
import { DEMO_FIRM } from "../demo/firm"
import { seedDemoData } from "../demo/seedDemoData"

describe.each([
  ["Monday just after midnight", "2027-03-01T00:01:00+01:00"],
  ["Wednesday at midday", "2027-07-14T12:00:00+02:00"],
  ["the year's last minute, a Friday", "2027-12-31T23:59:00+01:00"],
  ["Saturday morning", "2027-10-30T09:15:00+02:00"],
  ["the Sunday when the clocks go forward", "2027-03-28T03:10:00+02:00"],
])("the demo firm seeded on %s", (_description, startTime) => {
  let server
  let owner

  beforeAll(async () => {
    server = await startTestServer({ firm: DEMO_FIRM })
    return server.stop
  })

  beforeAll(async () => {
    server.clock.setTime(startTime)
    await seedDemoData(server)
    owner = await signIn(server, DEMO_FIRM.ownerPhone)
  }, 240_000)

  test("has a request in every status", async () => {
    const { byStatus } = await owner.call("countRequests")

    expect(REQUEST_STATUSES.filter((status) => !byStatus[status])).toEqual([])
  })

  test("has an unseen emergency on top of the inbox", async () => {
    const { items } = await owner.call("listRequests")

    expect(items[0]).toMatchObject({
      area: "emergency_electrical",
      isSeen: false,
    })
  })

  test("leaves no notice to send but future reminders", async () => {
    const notices = await server.db.query(
      "SELECT DISTINCT kind, due_at > $1 AS is_future FROM notices",
      [startTime]
    )

    expect(notices).toEqual([{ kind: "visit_reminder", is_future: true }])
  })

  test("has visits today for all six technicians", async () => {
    const query = { from: startTime.slice(0, 10), dayCount: 1 }
    const { appointments } = await owner.call("getAgenda", { query })

    expect(
      new Set(appointments.map(({ technicianId }) => technicianId)).size
    ).toBe(6)
  })

  test.each([
    ["anna", "answer_quote"],
    ["nicolo", "choose_slot"],
  ])("leaves %s with the next step %s", async (customerKey, nextStep) => {
    const customer = await signIn(server, CUSTOMERS[customerKey].phone)
    const { items } = await customer.call("listRequests")

    expect(items[0].nextStep).toBe(nextStep)
  })
})
