import { describe, expect, test } from "vitest"
import { refreshExpiredSteps } from "../../src/requests/lifecycle/refreshExpiredSteps"
import { getTuesdayTime, startSchedulingSuite } from "../scheduling/suite"
import {
  acceptQuote,
  declineQuote,
  getRequest,
  sendQuote,
} from "../support/requests"
import {
  addTimeOff,
  bookVisit,
  finishVisit,
  offerSlots,
  rescheduleVisit,
  updateVisit,
} from "../support/scheduling"
import { openSocket } from "../support/socket"

const { server, owner, createJob, createBookedJob } =
  await startSchedulingSuite()
const ONE_DAY_QUOTE = { amountCents: 25_000, validUntil: "2027-03-01" }

async function getNextStep(request) {
  return (await getRequest(owner, request)).nextStep
}

function advanceToTuesday(clockTime) {
  server.clock.setTime(`${getTuesdayTime(clockTime)}+01:00`)
  return refreshExpiredSteps(server.context)
}

describe("as time passes", () => {
  test("an expired quote returns to Needs us", async () => {
    const { request } = await createJob()
    await sendQuote(owner, request, ONE_DAY_QUOTE)

    await advanceToTuesday("00:00")

    const { items } = await owner.call("listRequests", {
      query: { status: "needs_us" },
    })
    expect(items[0]).toMatchObject({ id: request.id, nextStep: "renew_quote" })
  })

  test("open screens hear that the last offered slot has passed", async () => {
    const { customer, request, technician } = await createJob()
    await offerSlots(technician, request, [getTuesdayTime("09:00")])
    await advanceToTuesday("08:59")
    const client = await openSocket(server, customer)

    await advanceToTuesday("09:00")

    expect(await client.waitForFrame("request:changed")).toMatchObject({
      requestId: request.id,
    })
  })

  test("a visit that nobody started is overdue at its end", async () => {
    const { request } = await createBookedJob(getTuesdayTime("09:00"))

    await advanceToTuesday("10:00")

    expect(await getNextStep(request)).toBe("check_visit")
  })

  test("a started visit may run past its end", async () => {
    const { request, technician, appointment } = await createBookedJob(
      getTuesdayTime("09:00")
    )
    await advanceToTuesday("09:00")
    await updateVisit(technician, appointment, { action: "start" })

    await advanceToTuesday("18:00")

    expect(await getNextStep(request)).toBe("await_finish")
  })
})

describe("a visit during time off", () => {
  async function createConflictingJob() {
    const job = await createBookedJob(getTuesdayTime("09:00"))
    const timeOff = await addTimeOff(
      owner,
      job.technician,
      getTuesdayTime("08:00"),
      getTuesdayTime("18:00")
    )
    return { ...job, timeOff }
  }

  test("needs staff", async () => {
    const { request } = await createConflictingJob()

    expect(await getNextStep(request)).toBe("move_visit")
  })

  test("is settled by a reassignment", async () => {
    const { request, appointment } = await createConflictingJob()

    await rescheduleVisit(owner, appointment, { technicianId: owner.id })

    expect(await getNextStep(request)).toBe("await_visit")
  })

  test("is settled by removing the time off", async () => {
    const { request, timeOff } = await createConflictingJob()

    await owner.call("removeTimeOff", { params: { id: timeOff.id } })

    expect(await getNextStep(request)).toBe("await_visit")
  })
})

test("declining other times for a booked visit asks staff for new ones", async () => {
  const { customer, request, technician } = await createBookedJob()
  await offerSlots(technician, request, [getTuesdayTime("14:00")])

  await customer.call("declineSlots", { params: { id: request.id } })

  expect(await getNextStep(request)).toBe("offer_slots")
})

test("a survey that ends with No access needs a new time, not a quote", async () => {
  const { request, technician } = await createJob({ type: "quote" })
  const survey = await bookVisit(technician, request, "now")

  await updateVisit(technician, survey, { action: "no_access" })

  expect(await getNextStep(request)).toBe("offer_slots")
})

test("declining extra work after a survey leaves the accepted work to schedule", async () => {
  const { customer, request, technician, appointment } = await createBookedJob()
  await finishVisit(technician, appointment, { outcome: "quote_to_follow" })
  await acceptQuote(customer, await sendQuote(owner, request))

  await declineQuote(customer, await sendQuote(owner, request))

  expect(await getNextStep(request)).toBe("offer_slots")
})
