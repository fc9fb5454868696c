import { beforeEach, describe, expect, onTestFinished, test } from "vitest"
import {
  addConfirmedEmail,
  createEmergency,
  disableNotifications,
  failSmsGateway,
  listNoticeChannels,
  listNotices,
  listNoticeTexts,
  runDueNotices,
  startNoticeServer,
  waitForJobs,
} from "../support/notices"
import { createRequest, setRequestStatus } from "../support/requests"
import { createCustomer, createTechnician, signInOwner } from "../support/users"

const server = await startNoticeServer()
const owner = await addConfirmedEmail(server, await signInOwner(server))
const technician = await createTechnician(server, owner)
let customer

// Every test runs at night, with every toggle off.
await Promise.all([owner, technician].map(disableNotifications))
beforeEach(async () => {
  server.clock.setTime("2027-03-02T03:00+01:00")
  customer = await createCustomer(server)
})

async function reportEmergency(sender = customer) {
  const emergency = await createEmergency(sender)
  await waitForJobs(server)
  return emergency
}

function markSeen({ id }) {
  return owner.call("markRequestSeen", { params: { id } })
}

function setOnCall({ id }, isOnCall) {
  return owner.call("updateStaffMember", { params: { id }, body: { isOnCall } })
}

function countAlarms() {
  return listNotices(server, owner).filter(
    ({ channel, text }) => channel === "sms" && text.includes("you are on call")
  ).length
}

describe("an emergency", () => {
  test("texts and mails the owner at once, while nobody is on call", async () => {
    await reportEmergency()

    expect(listNoticeChannels(server, owner)).toEqual(["email", "sms"])
    expect(listNotices(server, technician)).toEqual([])
  })

  test("goes to the person on call alone", async () => {
    await setOnCall(technician, true)
    onTestFinished(() => setOnCall(technician, false))
    const { number } = await reportEmergency()

    expect(listNoticeTexts(server, technician)).toEqual([
      `Rossi Impianti: EMERGENCY. Request #${number} has come in and you are on call. Open it in the app now.`,
    ])
    expect(listNotices(server, owner)).toEqual([])
  })

  test("is still mailed while the SMS gateway is down", async () => {
    failSmsGateway(server)
    await reportEmergency()

    expect(listNoticeChannels(server, owner)).toEqual(["email"])
  })

  test("reaches all staff after 5 minutes unseen", async () => {
    const { number } = await reportEmergency()
    await runDueNotices(server, 4)
    expect(listNotices(server, technician)).toEqual([])

    await runDueNotices(server, 1)
    expect(listNoticeTexts(server, technician)).toEqual([
      expect.stringContaining(`Nobody has opened request #${number}`),
    ])
  })

  test.each([
    ["seen", markSeen],
    [
      "cancelled",
      (emergency) => setRequestStatus(customer, emergency, "cancelled"),
    ],
  ])("does not escalate once it is %s", async (_state, changeState) => {
    await changeState(await reportEmergency())
    await runDueNotices(server, 5)

    expect(listNotices(server, technician)).toEqual([])
  })

  test("does not escalate to someone who was removed meanwhile", async () => {
    const colleague = await createTechnician(server, owner)
    await reportEmergency()
    await owner.call("removeStaffMember", { params: { id: colleague.id } })
    await runDueNotices(server, 5)

    expect(listNotices(server, colleague)).toEqual([])
  })
})

test("an urgent request raises no alarm", async () => {
  await createRequest(customer, { isUrgent: true })
  await runDueNotices(server, 5)

  expect(listNotices(server, owner)).toEqual([])
})

test("two customers raise two alarms", async () => {
  await reportEmergency()
  await reportEmergency(await createCustomer(server))

  expect(countAlarms()).toBe(2)
})

describe("one customer's repeats", () => {
  test("raise one alarm and one escalation, also when concurrent", async () => {
    await Promise.all(Array.from({ length: 5 }, () => reportEmergency()))
    await runDueNotices(server, 10)
    await reportEmergency()
    await runDueNotices(server, 10)

    expect(countAlarms()).toBe(1)
    expect(listNotices(server, technician)).toHaveLength(1)
  })

  test("do not escalate once staff have opened one of them", async () => {
    await reportEmergency()
    const repeat = await reportEmergency()
    await runDueNotices(server, 1)
    await markSeen(repeat)
    await runDueNotices(server, 5)

    expect(listNotices(server, technician)).toEqual([])
  })

  test("escalate under the repeat's number when the first was cancelled", async () => {
    await setRequestStatus(customer, await reportEmergency(), "cancelled")
    const repeat = await reportEmergency()
    await runDueNotices(server, 5)

    expect(listNoticeTexts(server, technician)).toEqual([
      expect.stringContaining(`#${repeat.number}`),
    ])
  })

  test("raise a new alarm after the last one was answered", async () => {
    await markSeen(await reportEmergency())
    await runDueNotices(server, 5)
    await reportEmergency()

    expect(countAlarms()).toBe(2)
  })

  test("raise a new alarm after an answered one that left a duplicate unopened", async () => {
    await reportEmergency()
    const repeat = await reportEmergency()
    await runDueNotices(server, 1)
    await markSeen(repeat)
    await runDueNotices(server, 20)
    await reportEmergency()

    expect(countAlarms()).toBe(2)
  })
})
