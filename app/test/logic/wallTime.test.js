import { addDays, countDaysBetween } from "@fusewell/contract"
import fc from "fast-check"
import { afterEach, expect, test, vi } from "vitest"
import {
  addMinutes,
  getMonthStart,
  getUtcOffsetMin,
  getWeekStart,
  toDeviceTime,
} from "utils/wallTime"

const instants = fc.date({
  min: new Date("2020-01-01"),
  max: new Date("2040-01-01"),
  noInvalidDate: true,
})

afterEach(() => vi.unstubAllEnvs())

test("countDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(
      instants,
      fc.integer({ min: -800, max: 800 }),
      (instant, dayCount) => {
        const date = instant.toISOString().slice(0, 10)
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount)
      }
    ),
    { seed: 1 }
  )
})

test.each(["Europe/Rome", "America/St_Johns", "Pacific/Kiritimati"])(
  "toDeviceTime keeps the instant's minute in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone)
    fc.assert(
      fc.property(instants, (instant) => {
        expect(Date.parse(toDeviceTime(instant.getTime()))).toBe(
          new Date(instant).setUTCSeconds(0, 0)
        )
      }),
      { seed: 1 }
    )
  }
)

test("addMinutes crosses midnight", () => {
  expect(addMinutes("2027-12-31T23:30:00+01:00", 45)).toBe("2028-01-01T00:15")
})

test("a Sunday belongs to the week of the Monday before it", () => {
  expect(getWeekStart("2027-01-10")).toBe("2027-01-04")
})

test("the month after 31 January is February", () => {
  expect(getMonthStart("2027-01-31", 1)).toBe("2027-02-01")
})

test.each([
  ["2027-03-29T09:00:00+02:00", 120],
  ["2027-03-29T09:00:00-03:30", -210],
  ["2027-03-29T09:00:00Z", 0],
  ["2027-03-29T09:00", null],
  ["2027-03-29", null],
])("the offset of %s is %s", (time, expected) => {
  expect(getUtcOffsetMin(time)).toBe(expected)
})
