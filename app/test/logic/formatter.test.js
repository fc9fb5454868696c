import { afterEach, describe, expect, test, vi } from "vitest"
import { createFormatter } from "utils/formatter"

// 00:30 on Thursday 15 July in Rome.
const NOW_MS = Date.parse("2027-07-14T22:30:00Z")
const english = createFormatter("en", () => NOW_MS)
const italian = createFormatter("it", () => NOW_MS)

afterEach(() => vi.unstubAllEnvs())

test("money follows the language's convention", () => {
  expect(english.formatMoney(1234567, "EUR")).toBe("€12,345.67")
  expect(italian.formatMoney(1234567, "EUR")).toBe("12.345,67\u00a0€")
})

test("a percentage keeps its decimals", () => {
  expect(italian.formatPercent(550)).toBe("5,5%")
})

describe.each(["America/Los_Angeles", "Europe/Rome", "Pacific/Auckland"])(
  "on a device in %s",
  (timeZone) => {
    test.each([
      ["2027-07-14T23:00:00+02:00", "Yesterday, 23:00"],
      ["2027-07-15T09:00:00+02:00", "Today, 09:00"],
      ["2027-07-16T00:15:00+02:00", "Tomorrow, 00:15"],
      ["2027-07-19T09:00:00+02:00", "Mon 19 Jul, 09:00"],
      ["2027-03-14T02:30:00+01:00", "Sun 14 Mar, 02:30"],
      ["2028-01-03T09:00:00+01:00", "Mon 3 Jan 2028, 09:00"],
    ])("the firm time %s reads %s", (time, expected) => {
      vi.stubEnv("TZ", timeZone)
      expect(english.formatDayTime(time)).toBe(expected)
    })
  }
)

test("an instant is shown in the device's zone", () => {
  vi.stubEnv("TZ", "America/Los_Angeles")
  expect(english.formatInstant("2027-07-14T15:12:00Z")).toBe("Today, 08:12")
})

test("an inline Italian date is lower case", () => {
  expect(
    italian.formatDay("2027-07-19T09:00:00+02:00", {
      style: "long",
      isInline: true,
    })
  ).toBe("lunedì 19 luglio")
})

test.each([
  [-2, "now"],
  [0.5, "now"],
  [18, "18 min"],
  [60, "1 h"],
  [2 * 1440, "Tue"],
  [7 * 1440, "8 Jul"],
])("an age of %s minutes reads %s", (minutes, expected) => {
  vi.stubEnv("TZ", "Europe/Rome")
  expect(english.formatAge(NOW_MS - minutes * 60_000)).toBe(expected)
})

test.each([
  [45, "45 min"],
  [65, "1 h 05"],
  [120, "2 h"],
])("a duration of %s minutes reads %s", (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected)
})
