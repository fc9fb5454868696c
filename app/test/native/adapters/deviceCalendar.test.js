import { deviceCalendar } from "../../../adapters/deviceCalendar"
import { permissions } from "../../../adapters/permissions"
import { phone } from "../fakes/phone"

const FIELDS = {
  calendarId: "2",
  title: "Technical service appointment",
  notes: "Via Roma 1, Milano\n+390212345678",
  start: "2027-03-29T07:00:00.000Z",
  end: "2027-03-29T08:00:00.000Z",
}
const DRAFT = { ...FIELDS, alarmMinutesBefore: 60 }
const DAY = ["2027-03-29T00:00:00Z", "2027-03-30T00:00:00Z"]

beforeEach(() => permissions.requestPermission("calendar"))

test("lists only writable calendars", async () => {
  expect(await deviceCalendar.listWritableCalendars()).toMatchObject([
    { id: "1", isPrimary: true },
    { id: "2", isPrimary: false },
  ])
})

test("reads back the fields of a created event", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)

  expect(await deviceCalendar.findEvent(id)).toEqual({ ...FIELDS, id })
})

test("sets the alarm before the start", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)

  expect(phone.events.get(id).alarmMinutesBefore).toEqual([60])
})

test("accepts an instant without milliseconds", async () => {
  const id = await deviceCalendar.createEvent({
    ...DRAFT,
    start: "2027-03-29T07:00:00Z",
  })

  expect(phone.events.get(id).startDate).toBe(FIELDS.start)
})

test.each([
  ["an unknown", "99"],
  ["a read-only", "3"],
])(
  "writes nothing when calendarId names %s calendar",
  async (_kind, calendarId) => {
    await expect(
      deviceCalendar.createEvent({ ...DRAFT, calendarId })
    ).rejects.toThrow("No writable calendar")

    expect(phone.events.size).toBe(0)
  }
)

test("reads an event's empty title and notes as strings", async () => {
  const id = await deviceCalendar.createEvent({
    ...DRAFT,
    title: "",
    notes: "",
  })

  expect(await deviceCalendar.findEvent(id)).toMatchObject({
    title: "",
    notes: "",
  })
})

test("lists the events of one calendar", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)
  await deviceCalendar.createEvent({ ...DRAFT, calendarId: "1" })

  expect(await deviceCalendar.listEvents("2", ...DAY)).toEqual([
    { ...FIELDS, id },
  ])
})

test("lists no events for an unknown calendar", async () => {
  await deviceCalendar.createEvent(DRAFT)

  expect(await deviceCalendar.listEvents("99", ...DAY)).toEqual([])
})

test("updates an event in place", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)
  const end = "2027-03-29T09:30:00.000Z"

  await deviceCalendar.updateEvent(id, { ...DRAFT, end })

  expect(await deviceCalendar.listEvents("2", ...DAY)).toEqual([
    { ...FIELDS, id, end },
  ])
})

test("rejects an update of a missing event", async () => {
  await expect(deviceCalendar.updateEvent("7", DRAFT)).rejects.toThrow(
    "has no event"
  )
})

test("rejects an update that names another calendar", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)

  await expect(
    deviceCalendar.updateEvent(id, { ...DRAFT, calendarId: "1" })
  ).rejects.toThrow("has no event")
})

test("removes an event", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)

  await deviceCalendar.removeEvent(id)

  expect(await deviceCalendar.findEvent(id)).toBeNull()
})

test("resolves when the event to remove is already gone", async () => {
  await expect(deviceCalendar.removeEvent("7")).resolves.toBeUndefined()
})

test("rejects when a removal has no effect", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)
  phone.failsEventRemoval = true

  await expect(deviceCalendar.removeEvent(id)).rejects.toThrow(
    "was not removed"
  )
})

test("does not report an event as missing when access is revoked", async () => {
  const id = await deviceCalendar.createEvent(DRAFT)
  phone.permissionStatuses.clear()

  await expect(deviceCalendar.findEvent(id)).rejects.toThrow("unauthorized")
})
