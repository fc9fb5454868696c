import { createReminders } from "services/reminders/createReminders"
import { selectReminderIssue } from "services/reminders/reminderStatus"
import { removeAccountRecords } from "services/storage/accountRecords"
import { createStore } from "store/createStore"
import { firmReceived, signedIn } from "store/sessionSlice"
import { createMemoryDevice } from "../../../../dev/test/support/memoryDevice"
import { createMemoryCalendar } from "./memoryCalendar"

const HOUR_MS = 3_600_000
export const NOW = "2027-03-01T07:00:00Z"
export const USER_ID = createId(9001)
export const OTHER_TECHNICIAN_ID = createId(9002)

function createId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`
}

/** Returns the times of an event of one hour, `hourOffset` hours after `NOW`. */
export function getEventTimes(hourOffset) {
  const startMs = Date.parse(NOW) + hourOffset * HOUR_MS
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + HOUR_MS).toISOString(),
  }
}

export function getVisitTimes(hourOffset) {
  const { start, end } = getEventTimes(hourOffset)
  return {
    start: start.replace(".000Z", "+00:00"),
    end: end.replace(".000Z", "+00:00"),
  }
}

/**
 * The reminder service on an in-memory calendar, storage and server. Each of
 * their calls passes through `interceptCall(methodName, send)`.
 */
export class ReminderPhone {
  appointments = []
  calendar = createMemoryCalendar()
  firm = { supportPhone: "+390511234567" }
  interceptCall = (_methodName, send) => send()

  constructor({ role = "customer", ...deviceOptions } = {}) {
    this.user = { id: USER_ID, role }
    this.device = createMemoryDevice(deviceOptions)
    this.launchApp()
  }

  get events() {
    return this.calendar.events
  }

  get issue() {
    return selectReminderIssue(this.store.getState())
  }

  /** After `crashApp`, no call of the running service has any effect. */
  crashApp() {
    this.process.isAlive = false
  }

  launchApp() {
    if (this.process) this.crashApp()
    const process = (this.process = { isAlive: true })
    const interceptPort = (port) =>
      new Proxy(port, {
        get:
          (_port, methodName) =>
          (...parameters) => {
            if (
              !process.isAlive &&
              !["getItem", "listKeys"].includes(methodName)
            ) {
              throw new Error("The process has ended")
            }
            return this.interceptCall(methodName, () =>
              port[methodName](...parameters)
            )
          },
      })
    const getPermission = async () => this.calendar.permission
    const services = {
      ...this.device,
      storage: interceptPort(this.device.storage),
      calendar: interceptPort(this.calendar.port),
      permissions: {
        checkPermission: getPermission,
        requestPermission: getPermission,
      },
    }
    const http = interceptPort({
      request: async ({ params }) => ({ data: this.listAppointments(params) }),
    })

    this.store = createStore(this.device.storage, http)
    this.store.dispatch(signedIn(this.user))
    this.store.dispatch(firmReceived(this.firm))
    this.reminders = createReminders({ services, store: this.store, http })
  }

  listAppointments({ ids, technicianId, cursor = "0", limit = Infinity }) {
    const matches = this.appointments.filter((visit) =>
      ids
        ? ids.includes(visit.id)
        : visit.technicianId === technicianId &&
          visit.status === "confirmed" &&
          Date.parse(visit.end) > Date.now()
    )
    const endIndex = Number(cursor) + limit
    return {
      items: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    }
  }

  bookVisit(hourOffset = 24, requestFields = {}) {
    const number = 1001 + this.appointments.length
    const visit = {
      ...getVisitTimes(hourOffset),
      id: createId(number),
      requestId: createId(number),
      durationMin: 60,
      technicianId: USER_ID,
      technicianName: "Marco Bianchi",
      slotId: null,
      status: "confirmed",
      stage: "planned",
      estimatedArrival: null,
      outcome: null,
      cancelCause: null,
      isChangeRequested: false,
      report: null,
      updatedAt: NOW,
      request: {
        number,
        title: "Not cooling",
        area: "climate",
        customerId: USER_ID,
        customerName: "Anna Ferri",
        address: {
          label: "Home",
          line: `Via dei Tigli ${number}`,
          city: "Bologna",
          accessNotes: "",
        },
        lat: null,
        lng: null,
        ...requestFields,
      },
    }
    this.appointments.push(visit)
    return visit
  }

  /** Resolves with `visit` once the sync that follows the action has ended. */
  async addReminder(visit = this.bookVisit()) {
    await this.reminders.addReminder(visit)
    await this.reminders.sync()
    return visit
  }

  async chooseCalendar(calendarId) {
    await this.reminders.chooseCalendar(calendarId)
    await this.reminders.sync()
  }

  async setAutomatic(isAutomatic) {
    await this.reminders.setAutomatic(isAutomatic)
    await this.reminders.sync()
  }

  changeVisit(visit, changes) {
    Object.assign(visit, changes)
    return this.reminders.sync()
  }

  changeCalendar(changes) {
    Object.assign(this.calendar, changes)
    return this.reminders.sync()
  }

  /** Makes each call of `failingMethodName` throw. Without one, all calls work again. */
  setFailingMethod(failingMethodName) {
    this.interceptCall = (methodName, send) => {
      if (methodName === failingMethodName) {
        throw new Error(`${methodName} failed`)
      }
      return send()
    }
  }

  wipeAccount() {
    removeAccountRecords(this.device.storage)
    return this.reminders.wipe()
  }
}
