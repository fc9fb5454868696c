import { beforeEach, describe, expect, test } from "vitest"
import {
  addConfirmedEmail,
  disableNotifications,
  listNoticeChannels,
  listNotices,
  listNoticeTexts,
  runDueNotices,
  startNoticeServer,
  waitForJobs,
} from "../support/notices"
import { createRequest, setRequestStatus } from "../support/requests"
import {
  bookSlot,
  bookVisit,
  cancelVisit,
  offerSlots,
  rescheduleVisit,
  updateVisit,
} from "../support/scheduling"
import { createCustomer, createTechnician, signInOwner } from "../support/users"

const server = await startNoticeServer()
const owner = await signInOwner(server)
let customer
let technician
let request
let visit

beforeEach(async () => {
  customer = await createCustomer(server)
  technician = await createTechnician(server, owner)
  request = await createRequest(customer)
  visit = await bookVisit(owner, request, "2027-03-04T09:00", {
    technicianId: technician.id,
  })
})

async function skipBookingNotices() {
  await runDueNotices(server)
  server.sentMessages.length = 0
}

async function expectOneNotice(user, expectedText) {
  await runDueNotices(server)
  expect(listNoticeTexts(server, user)).toEqual([
    expect.stringContaining(expectedText),
  ])
}

async function expectNoNotice(user) {
  await runDueNotices(server)
  expect(listNotices(server, user)).toEqual([])
}

function moveVisit(start = "2027-03-05T14:30") {
  return rescheduleVisit(owner, visit, { start })
}

describe("a booking", () => {
  test("is confirmed to the customer in the firm's time", async () => {
    await expectOneNotice(customer, "is booked for Thursday 4 March at 09:00.")
  })

  test("is announced to the technician", async () => {
    await expectOneNotice(
      technician,
      "You have a new visit on Thursday 4 March at 09:00"
    )
  })

  test("is silenced by the toggle", async () => {
    await disableNotifications(customer)
    await expectNoNotice(customer)
  })

  test("that the customer cancels at once sends them nothing", async () => {
    await cancelVisit(customer, visit)
    await expectNoNotice(customer)
  })
})

describe("the customer", () => {
  beforeEach(skipBookingNotices)

  test.each([
    [
      "moves the visit",
      () => moveVisit(),
      "has moved to Friday 5 March at 14:30.",
    ],
    ["cancels the visit", () => cancelVisit(owner, visit), "is cancelled."],
    [
      "cancels the request",
      () => setRequestStatus(owner, request, "cancelled"),
      "is cancelled.",
    ],
    [
      "cannot get in",
      () => updateVisit(technician, visit, { action: "no_access" }),
      "couldn't get in.",
    ],
  ])(
    "hears despite the toggle when the firm %s",
    async (_change, changeVisit, expectedText) => {
      await disableNotifications(customer)
      await changeVisit()
      await expectOneNotice(customer, expectedText)
    }
  )

  test("can silence the confirmation of their own move", async () => {
    await disableNotifications(customer)
    const [slot] = await offerSlots(technician, request, ["2027-03-05T10:00"])
    await bookSlot(customer, slot)
    await expectNoNotice(customer)
  })

  test("hears once of a burst of moves", async () => {
    visit = await moveVisit("2027-03-05T10:00")
    visit = await moveVisit("2027-03-05T11:00")
    await moveVisit("2027-03-05T12:00")
    await expectOneNotice(customer, "has moved to Friday 5 March at 12:00.")
  })

  test("hears of a cancellation and an immediate rebooking as one move", async () => {
    await cancelVisit(owner, visit)
    await bookVisit(owner, request, "2027-03-08T09:00")
    await expectOneNotice(customer, "has moved to Monday 8 March at 09:00.")
  })

  test("hears of a move and an immediate cancellation under the time that they knew", async () => {
    await cancelVisit(owner, await moveVisit())
    await expectOneNotice(customer, "Your visit on Thursday 4 March at 09:00")
  })

  test.each([
    ["email", "neither time", "2027-03-03T08:58+01:00", "2027-03-08T09:00"],
    ["sms", "the old time", "2027-03-03T09:00+01:00", "2027-03-08T09:00"],
    ["sms", "the new time", "2027-03-01T23:00+01:00", "2027-03-02T09:00"],
  ])(
    "gets a move by %s when %s is within 24 hours",
    async (expectedChannel, _which, now, start) => {
      customer = await addConfirmedEmail(server, customer)
      server.clock.setTime(now)
      await moveVisit(start)
      await runDueNotices(server)

      expect(listNoticeChannels(server, customer)).toEqual([expectedChannel])
    }
  )

  test("gets On my way by SMS with no delay", async () => {
    customer = await addConfirmedEmail(server, customer)
    await updateVisit(technician, visit, { action: "on_way", etaMin: 20 })
    await waitForJobs(server)

    expect(listNotices(server, customer)).toMatchObject([
      {
        channel: "sms",
        text: expect.stringMatching(
          /Marco Bianchi is on the way .* at about 08:21\./
        ),
      },
    ])
  })

  test("gets no On my way that was queued offline past its arrival time", async () => {
    const occurredAt = server.clock.now().toISOString()
    await runDueNotices(server, 30)
    await updateVisit(technician, visit, {
      action: "on_way",
      etaMin: 20,
      occurredAt,
    })
    await expectNoNotice(customer)
  })
})

describe("the reminder", () => {
  beforeEach(skipBookingNotices)

  test("leaves at 16:00 on the day before", async () => {
    server.clock.setTime("2027-03-03T15:58+01:00")
    await expectNoNotice(customer)
    await expectOneNotice(customer, "See you on Thursday 4 March at 09:00")
  })

  test("follows a moved visit", async () => {
    await moveVisit()
    await skipBookingNotices()

    server.clock.setTime("2027-03-03T16:00+01:00")
    await expectNoNotice(customer)
    server.clock.setTime("2027-03-04T16:00+01:00")
    await expectOneNotice(customer, "See you on Friday 5 March at 14:30")
  })

  test("is not sent for a cancelled visit", async () => {
    await cancelVisit(customer, visit)
    server.clock.setTime("2027-03-03T16:00+01:00")
    await expectNoNotice(customer)
  })
})

describe("the technician", () => {
  beforeEach(skipBookingNotices)

  test("hears of a move despite the toggle", async () => {
    await disableNotifications(technician)
    await moveVisit()
    await expectOneNotice(technician, "is now on Friday 5 March at 14:30.")
  })

  test("hears nothing of their own change", async () => {
    await cancelVisit(technician, visit)
    await expectNoNotice(technician)
  })

  test("and the colleague who takes over both hear of a reassignment", async () => {
    const colleague = await createTechnician(server, owner)
    await rescheduleVisit(owner, visit, { technicianId: colleague.id })

    await expectOneNotice(technician, "has gone to a colleague.")
    await expectOneNotice(colleague, "You have a new visit")
  })

  test.each([
    ["cancels the visit", () => cancelVisit(customer, visit)],
    [
      "cancels the request",
      () => setRequestStatus(customer, request, "cancelled"),
    ],
    ["deletes their account", () => customer.call("deleteMe")],
  ])(
    "hears of the cancellation when the customer %s",
    async (_action, cancel) => {
      await cancel()
      await expectOneNotice(
        technician,
        `The visit on Thursday 4 March at 09:00 for request #${request.number} is cancelled.`
      )
    }
  )

  test("alone hears when the owner erases the customer", async () => {
    await owner.call("eraseCustomer", { params: { id: customer.id } })
    await runDueNotices(server)

    expect(server.sentMessages.map(({ to }) => to)).toEqual([technician.phone])
  })
})
