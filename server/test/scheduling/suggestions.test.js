import { expect, onTestFinished, test } from "vitest"
import {
  addTimeOff,
  bookVisit,
  offerSlots,
  requestAnotherTime,
} from "../support/scheduling"
import { createTechnician } from "../support/users"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createCustomerRequest } = await startSchedulingSuite()
const FIRST_START = getTuesdayTime("09:00")
const LATER_DATES = ["2027-03-09", "2027-03-16", "2027-03-23"]

function removeTrades(member) {
  return owner.call("updateStaffMember", {
    params: { id: member.id },
    body: { trades: [] },
  })
}
await removeTrades(owner)

/** The firm's only technician during the test has one hour, on Tuesdays. */
async function createSoleTechnicianJob() {
  const technician = await createTechnician(server, owner, {
    weeklyHours: [{ weekday: 2, start: "09:00", end: "10:00" }],
  })
  onTestFinished(() => removeTrades(technician))
  return { ...(await createCustomerRequest()), technician }
}

async function listSuggestions(request) {
  const { items } = await owner.call("suggestSlots", {
    params: { id: request.id },
    query: { durationMin: 60 },
  })
  return items
}

async function listSuggestedDates(request) {
  return (await listSuggestions(request)).map(({ start }) => start.slice(0, 10))
}

test("suggestions can be offered as they are", async () => {
  const { request } = await createSoleTechnicianJob()
  const slots = (await listSuggestions(request)).slice(0, 3)
  const { items } = await owner.call("offerSlots", {
    params: { id: request.id },
    body: { slots },
  })
  expect(items).toHaveLength(3)
})

test("another request's visit blocks its time", async () => {
  const { request, technician } = await createSoleTechnicianJob()
  await bookVisit(
    technician,
    (await createCustomerRequest()).request,
    FIRST_START
  )
  expect(await listSuggestedDates(request)).toEqual(LATER_DATES)
})

test("time off blocks its time", async () => {
  const { request, technician } = await createSoleTechnicianJob()
  await addTimeOff(owner, technician, FIRST_START, getTuesdayTime("09:15"))
  expect(await listSuggestedDates(request)).toEqual(LATER_DATES)
})

test("a time offered to someone else comes last", async () => {
  const { request, technician } = await createSoleTechnicianJob()
  await offerSlots(technician, (await createCustomerRequest()).request, [
    FIRST_START,
  ])
  expect(await listSuggestedDates(request)).toEqual([
    ...LATER_DATES,
    "2027-03-02",
  ])
})

test("the request's own visit blocks nothing", async () => {
  const { request, technician } = await createSoleTechnicianJob()
  await bookVisit(technician, request, getTuesdayTime("09:30"))
  expect(await listSuggestedDates(request)).toEqual([
    "2027-03-02",
    ...LATER_DATES,
  ])
})

test("a time that the customer asked to change is not suggested", async () => {
  const { customer, request, technician } = await createSoleTechnicianJob()
  await requestAnotherTime(
    customer,
    await bookVisit(technician, request, FIRST_START)
  )
  expect(await listSuggestedDates(request)).toEqual(LATER_DATES)
})

test("a slot that the customer declined is not suggested", async () => {
  const { customer, request, technician } = await createSoleTechnicianJob()
  await offerSlots(technician, request, [FIRST_START])
  await customer.call("declineSlots", { params: { id: request.id } })
  expect(await listSuggestedDates(request)).toEqual(LATER_DATES)
})

test("a visit in the request's town gives the reason same_town", async () => {
  const { request, technician } = await createSoleTechnicianJob()
  await bookVisit(
    technician,
    (await createCustomerRequest()).request,
    getTuesdayTime("11:00")
  )
  const [best] = await listSuggestions(request)
  expect(best.reasons).toEqual(["same_town", "soonest", "trade_match"])
})
