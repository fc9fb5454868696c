import { firmReceived } from "store/sessionSlice"
import { beforeEach, describe, expect, test, vi } from "vitest"
import {
  getEventTimes,
  getVisitTimes,
  NOW,
  OTHER_TECHNICIAN_ID,
  ReminderPhone,
} from "./ReminderPhone"

const TITLE = "Technical service appointment"
const NOTES = "Via dei Tigli 1001, Bologna\nSupport: +39 051 123 4567"

let phone

beforeEach(() => {
  vi.setSystemTime(NOW)
  phone = new ReminderPhone()
})

describe("a reminder's event", () => {
  test("has the fixed title, the address, the support number and an alarm", async () => {
    await phone.addReminder()

    expect(phone.events).toMatchObject([
      {
        title: TITLE,
        notes: NOTES,
        alarmMinutesBefore: 60,
        ...getEventTimes(24),
      },
    ])
  })

  test("has the same title in Italian", async () => {
    phone = new ReminderPhone({ localeTags: ["it-IT"] })

    await phone.addReminder()

    expect(phone.events).toMatchObject([
      { title: TITLE, notes: expect.stringContaining("Assistenza") },
    ])
  })

  test("has the coordinates of a request without an address", async () => {
    await phone.addReminder(
      phone.bookVisit(24, { address: null, lat: 44.493812, lng: 11.34305 })
    )

    expect(phone.events[0].notes).toMatch(/^44.49381, 11.34305\n/)
  })

  test("has the support number once after repeated syncs and moves", async () => {
    const visit = await phone.addReminder()

    for (const hourOffset of [30, 30, 48, 24]) {
      await phone.changeVisit(visit, getVisitTimes(hourOffset))
    }
    await phone.chooseCalendar("work")

    expect(phone.events).toMatchObject([{ notes: NOTES }])
  })

  test("follows a new support number", async () => {
    await phone.addReminder()
    phone.reminders.start()

    phone.store.dispatch(firmReceived({ supportPhone: "+390517654321" }))

    await expect
      .poll(() => phone.events[0].notes)
      .toBe(NOTES.replace("123 4567", "765 4321"))
  })

  test("is written once for a double tap", async () => {
    const visit = phone.bookVisit()

    await Promise.all([phone.addReminder(visit), phone.addReminder(visit)])

    expect(phone.events).toHaveLength(1)
  })

  test("is written offline", async () => {
    phone.setFailingMethod("request")

    await phone.addReminder()

    expect(phone.events).toHaveLength(1)
  })
})

describe("a sync", () => {
  test("moves the event of a moved visit", async () => {
    const visit = await phone.addReminder()
    const [{ id }] = phone.events

    await phone.changeVisit(visit, getVisitTimes(48))

    expect(phone.events).toMatchObject([{ id, ...getEventTimes(48) }])
  })

  test.each(["cancelled", "done"])(
    "deletes the event of a future visit that is %s",
    async (status) => {
      await phone.changeVisit(await phone.addReminder(), { status })

      expect(phone.events).toEqual([])
    }
  )

  test("deletes the event of a missing visit", async () => {
    await phone.addReminder()
    phone.appointments = []

    await phone.reminders.sync()

    expect(phone.events).toEqual([])
  })

  test("asks for exactly the reminders' appointments", async () => {
    const visit = await phone.addReminder()
    phone.bookVisit(48)
    const listAppointments = vi.spyOn(phone, "listAppointments")

    await phone.reminders.sync()

    expect(listAppointments.mock.calls).toEqual([[{ ids: visit.id }]])
  })

  test("deletes nothing after a failed fetch", async () => {
    await phone.addReminder()
    phone.appointments = []
    phone.setFailingMethod("request")

    await phone.reminders.sync()

    expect(phone.events).toHaveLength(1)
  })

  test.each([
    ["a partial page", { items: [], nextCursor: "1" }],
    ["a captive portal's page", "<html></html>"],
  ])("deletes nothing after %s", async (_name, reply) => {
    await phone.addReminder()
    vi.spyOn(phone, "listAppointments").mockReturnValue(reply)

    await phone.reminders.sync()

    expect(phone.events).toHaveLength(1)
  })

  test("runs once more for all the triggers that arrive while it runs", async () => {
    await phone.addReminder()
    let laterSyncs
    const listAppointments = vi
      .spyOn(phone, "listAppointments")
      .mockImplementationOnce(() => {
        laterSyncs = Array.from({ length: 5 }, phone.reminders.sync)
        return { items: phone.appointments, nextCursor: null }
      })

    await phone.reminders.sync()
    await Promise.all(laterSyncs)

    expect(listAppointments).toHaveBeenCalledTimes(2)
  })

  test("does not fetch or read the event of a finished visit again", async () => {
    await phone.changeVisit(await phone.addReminder(phone.bookVisit(0)), {
      status: "done",
    })
    const interceptCall = vi.spyOn(phone, "interceptCall")

    await phone.reminders.sync()

    expect(new Set(interceptCall.mock.calls.map(([name]) => name))).toEqual(
      new Set(["getItem", "listKeys", "listWritableCalendars"])
    )
  })
})

describe("removing leftovers", () => {
  test("deletes and counts the past, finished and cancelled ones", async () => {
    await phone.addReminder(phone.bookVisit(0))
    const finishedVisit = await phone.addReminder(phone.bookVisit(2))
    const cancelledVisit = await phone.addReminder(phone.bookVisit(24))
    await phone.addReminder(phone.bookVisit(48))
    vi.setSystemTime(finishedVisit.start)
    finishedVisit.status = "done"
    cancelledVisit.status = "cancelled"

    const { deletedCount } = await phone.reminders.removeLeftovers()

    expect(deletedCount).toBe(3)
    expect(phone.events).toMatchObject([getEventTimes(48)])
  })

  test("keeps a past one whose visit has moved to the future", async () => {
    const visit = await phone.addReminder(phone.bookVisit(0))
    vi.setSystemTime(visit.end)
    Object.assign(visit, getVisitTimes(48))

    await phone.reminders.removeLeftovers()

    expect(phone.events).toMatchObject([getEventTimes(48)])
  })
})

describe("a technician's calendar", () => {
  let visit

  beforeEach(async () => {
    phone = new ReminderPhone({ role: "staff" })
    visit = phone.bookVisit()
    await phone.setAutomatic(true)
  })

  test("has the request's number in place of the address", () => {
    expect(phone.events).toMatchObject([
      { title: TITLE, notes: "Request #1001\nSupport: +39 051 123 4567" },
    ])
  })

  test("gets new visits, from every page", async () => {
    for (let index = 0; index < 120; index++) phone.bookVisit(30 + index)

    await phone.reminders.sync()

    expect(phone.events).toHaveLength(121)
  })

  test("loses a reassigned visit", async () => {
    await phone.changeVisit(visit, { technicianId: OTHER_TECHNICIAN_ID })

    expect(phone.events).toEqual([])
  })

  test("does not get back an event that they deleted", async () => {
    await phone.changeCalendar({ events: [] })

    await phone.changeVisit(visit, getVisitTimes(48))

    expect(phone.events).toEqual([])
  })

  test("is emptied when they switch reminders off", async () => {
    await phone.setAutomatic(false)

    expect(phone.events).toEqual([])
  })
})
