import fc from "fast-check"
import { expect, test, vi } from "vitest"
import {
  getEventTimes,
  getVisitTimes,
  NOW,
  OTHER_TECHNICIAN_ID,
  ReminderPhone,
  USER_ID,
} from "./ReminderPhone"

const VISIT_COUNT = 3
const HOUR_OFFSETS = [24, 25, 48]
const CALENDAR_IDS = ["personal", "work"]

/** Someone else's reminders, with our title and at our times. */
const FOREIGN_EVENTS = CALENDAR_IDS.flatMap((calendarId) =>
  HOUR_OFFSETS.map((hourOffset) => ({
    ...getEventTimes(hourOffset),
    id: `foreign-${calendarId}-${hourOffset}`,
    calendarId,
    title: "Technical service appointment",
    notes: "Via Marsala 8, Imola",
  }))
)

function listVisitEvents(phone, visit) {
  return phone.events.filter(({ notes }) =>
    notes.includes(visit.request.number)
  )
}

/** `expectedCounts` holds the number of events that the user asked for, where that is certain. */
const ACTIONS = {
  async addReminder({ phone, visit, expectedCounts }) {
    expectedCounts.delete(visit)
    await phone.reminders.addReminder(visit)
    if (!phone.hasDeletedEvent) expectedCounts.set(visit, 1)
  },
  async removeReminder({ phone, visit, expectedCounts }) {
    expectedCounts.delete(visit)
    await phone.reminders.removeReminder(visit.id)
    expectedCounts.set(visit, 0)
  },
  deleteEvent({ phone, visit, expectedCounts }) {
    const [event] = listVisitEvents(phone, visit)
    phone.calendar.events = phone.events.filter((other) => other !== event)
    phone.hasDeletedEvent = true
    expectedCounts.delete(visit)
  },
  moveVisit: ({ visit, hourOffset }) =>
    Object.assign(visit, getVisitTimes(hourOffset)),
  cancelVisit: ({ visit }) => (visit.status = "cancelled"),
  reassignVisit: ({ visit }) => (visit.technicianId = OTHER_TECHNICIAN_ID),
  chooseCalendar: ({ phone, calendarId }) =>
    phone.reminders.chooseCalendar(calendarId),
  hideCalendar: ({ phone, calendarId }) =>
    (phone.calendar.calendarIds = [calendarId]),
  denyAccess: ({ phone }) => (phone.calendar.permission = "denied"),
  restoreCalendars: ({ phone }) =>
    Object.assign(phone.calendar, {
      permission: "granted",
      calendarIds: CALENDAR_IDS,
    }),
}

const FREQUENT_ACTIONS = [
  "addReminder",
  "moveVisit",
  "chooseCalendar",
  "restoreCalendars",
]

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(...FREQUENT_ACTIONS),
    fc.constantFrom(...Object.keys(ACTIONS))
  ),
  visitIndex: fc.nat(VISIT_COUNT - 1),
  hourOffset: fc.constantFrom(...HOUR_OFFSETS),
  calendarId: fc.constantFrom(...CALENDAR_IDS),
  fault: fc.record({
    callIndex: fc.nat(20),
    isCrash: fc.boolean(),
    takesEffect: fc.boolean(),
  }),
})

/** Fails one call, before or after it takes effect. */
function injectFault(phone, { callIndex, isCrash, takesEffect }) {
  let callCount = 0
  phone.interceptCall = (methodName, send) => {
    const isStorageRead = ["getItem", "listKeys"].includes(methodName)
    if (isStorageRead || callCount++ !== callIndex) return send()
    if (takesEffect) Promise.resolve(send()).catch(() => {})
    if (isCrash) phone.crashApp()
    throw new Error(`${methodName} failed`)
  }
}

async function runScenario(role, steps) {
  const phone = new ReminderPhone({ role })
  phone.calendar.events = FOREIGN_EVENTS
  const visits = Array.from({ length: VISIT_COUNT }, () => phone.bookVisit())
  const expectedCounts = new Map(
    visits.map((visit) => [visit, role === "staff" ? 1 : 0])
  )
  if (role === "staff") await phone.setAutomatic(true)

  for (const { action, visitIndex, fault, ...parameters } of steps) {
    injectFault(phone, fault)
    const context = {
      phone,
      visit: visits[visitIndex],
      expectedCounts,
      ...parameters,
    }
    await Promise.allSettled([ACTIONS[action](context)])
    await phone.reminders.sync()
    if (!phone.process.isAlive) phone.launchApp()
  }

  phone.setFailingMethod()
  ACTIONS.restoreCalendars({ phone })
  await phone.reminders.sync()
  return { phone, visits, expectedCounts }
}

test("one clean sync after random changes, failures and crashes leaves the right events, and foreign ones untouched", async () => {
  vi.setSystemTime(NOW)
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("customer", "staff"),
      fc.array(stepArbitrary, { maxLength: 25, size: "max" }),
      async (role, steps) => {
        const { phone, visits, expectedCounts } = await runScenario(role, steps)

        const { calendarId } = phone.store.getState().reminders.settings
        for (const visit of visits) {
          const events = listVisitEvents(phone, visit)
          const isOwnVisit =
            role === "customer" || visit.technicianId === USER_ID
          const expectedCount =
            isOwnVisit && visit.status === "confirmed"
              ? (expectedCounts.get(visit) ?? Math.min(events.length, 1))
              : 0
          expect(events).toMatchObject(
            Array(expectedCount).fill({
              calendarId,
              start: new Date(visit.start).toISOString(),
            })
          )
        }
        expect(phone.events.slice(0, FOREIGN_EVENTS.length)).toEqual(
          FOREIGN_EVENTS
        )
      }
    ),
    { seed: 1, numRuns: 300 }
  )
})
