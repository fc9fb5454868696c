import { beforeEach, describe, expect, test, vi } from "vitest"
import {
  getEventTimes,
  getVisitTimes,
  NOW,
  ReminderPhone,
} from "./ReminderPhone"

let phone
let visit

beforeEach(async () => {
  vi.setSystemTime(NOW)
  phone = new ReminderPhone()
  visit = await phone.addReminder()
})

function editEvent(changes) {
  return phone.changeCalendar({ events: [{ ...phone.events[0], ...changes }] })
}

function cancelVisit() {
  return phone.changeVisit(visit, { status: "cancelled" })
}

describe("after a crash between writing an event and storing its id", () => {
  beforeEach(async () => {
    await phone.reminders.removeReminder(visit.id)
    phone.interceptCall = (methodName, send) => {
      if (methodName === "createEvent") phone.crashApp()
      return send()
    }
    await phone.addReminder(visit)
    phone.setFailingMethod()
    phone.launchApp()
  })

  test("the event moves with its visit, and is not doubled", async () => {
    await phone.changeVisit(visit, getVisitTimes(48))

    expect(phone.events).toMatchObject([getEventTimes(48)])
  })

  test("the event is deleted with its visit", async () => {
    expect(phone.events).toHaveLength(1)

    await cancelVisit()

    expect(phone.events).toEqual([])
  })
})

describe("an event", () => {
  test("that the user deleted stays deleted when its visit moves", async () => {
    await phone.changeCalendar({ events: [] })

    await phone.changeVisit(visit, getVisitTimes(48))

    expect(phone.events).toEqual([])
  })

  test("that the user deleted can be added again", async () => {
    phone.calendar.events = []

    await phone.addReminder(visit)

    expect(phone.events).toHaveLength(1)
  })

  test.each([
    ["access is denied", { permission: "denied" }],
    ["its calendar is missing", { calendarIds: ["work"] }],
  ])("does not count as deleted while %s", async (_name, changes) => {
    await phone.changeCalendar(changes)
    await phone.changeVisit(visit, getVisitTimes(48))

    await phone.changeCalendar({
      permission: "granted",
      calendarIds: ["personal"],
    })

    expect(phone.events).toMatchObject([getEventTimes(48)])
  })

  test("that the user dragged returns to the visit's time", async () => {
    await editEvent(getEventTimes(30))

    expect(phone.events).toMatchObject([getEventTimes(24)])
  })

  test("keeps the user's notes while its visit is unchanged", async () => {
    await editEvent({ notes: "Move the car" })

    expect(phone.events).toMatchObject([{ notes: "Move the car" }])
  })

  test("whose id the calendar changed is still deleted with its visit", async () => {
    await editEvent({ id: "resynced" })

    await cancelVisit()

    expect(phone.events).toEqual([])
  })

  test("that is not ours is not touched, though it has our event's id", async () => {
    await editEvent({ title: "Dentist" })

    await cancelVisit()

    expect(phone.events).toMatchObject([{ title: "Dentist" }])
  })

  test("from an earlier install is reused", async () => {
    phone.device.storage.values.clear()
    phone.launchApp()

    await phone.addReminder(visit)

    expect(phone.events).toHaveLength(1)
  })
})

describe("a failed removal", () => {
  beforeEach(() => phone.setFailingMethod("removeEvent"))

  test("is reported", async () => {
    await cancelVisit()

    expect(phone.issue).toBe("writeFailed")
  })

  test("is retried after a restart, also offline", async () => {
    await cancelVisit()
    phone.setFailingMethod("request")
    phone.launchApp()

    await phone.reminders.sync()

    expect(phone.events).toEqual([])
  })

  test("at sign-out keeps no personal data", async () => {
    await phone.wipeAccount()

    const [record, ...otherRecords] = phone.device.storage.values.values()
    expect(record).not.toMatch(/Tigli|Bologna|Anna|cooling/)
    expect(otherRecords).toEqual([])
  })

  test("at sign-out is retried by the next wipe", async () => {
    await phone.wipeAccount()
    phone.setFailingMethod()

    await phone.wipeAccount()

    expect(phone.events).toEqual([])
    expect(phone.device.storage.listKeys()).toEqual([])
  })
})

describe("choosing another calendar", () => {
  test("moves the events, also offline", async () => {
    phone.setFailingMethod("request")

    await phone.chooseCalendar("work")

    expect(phone.events).toMatchObject([{ calendarId: "work" }])
  })

  test("keeps the old event until the new one is written", async () => {
    phone.setFailingMethod("createEvent")

    await phone.chooseCalendar("work")

    expect(phone.events).toMatchObject([{ calendarId: "personal" }])
  })

  test("is asked for when the chosen one is gone", async () => {
    await phone.changeCalendar({ calendarIds: ["work"], events: [] })

    expect(phone.issue).toBe("calendarMissing")
    expect(phone.events).toEqual([])
  })

  test("leaves no duplicate when the missing one returns", async () => {
    await phone.changeCalendar({ calendarIds: ["work"] })
    await phone.chooseCalendar("work")

    await phone.changeCalendar({ calendarIds: ["personal", "work"] })

    expect(phone.events).toMatchObject([{ calendarId: "work" }])
  })
})

test("access that reads as undetermined after a request counts as denied", async () => {
  await phone.changeCalendar({ permission: "undetermined" })

  expect(phone.issue).toBe("accessDenied")
})

test("the user is asked when several calendars have no primary one", async () => {
  phone = new ReminderPhone()
  phone.calendar.calendarIds = ["family", "work"]

  await phone.addReminder()

  expect(phone.issue).toBe("calendarUnchosen")
})
