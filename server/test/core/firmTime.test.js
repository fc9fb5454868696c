import fc from "fast-check"
import { expect, test } from "vitest"
import {
  formatFirmDate,
  formatFirmTime,
  parseFirmTime,
} from "../../src/firm/firmTime"

const ROME = "Europe/Rome"

test.each([
  ["2027-03-29T09:00", "2027-03-29T07:00:00.000Z"],
  ["2027-03-27T09:00", "2027-03-27T08:00:00.000Z"],
  ["2027-03-28T03:00", "2027-03-28T01:00:00.000Z"],
  ["2027-03-29T03:00:00-04:00", "2027-03-29T07:00:00.000Z"],
  ["2027-03-29T07:00:00.250Z", "2027-03-29T07:00:00.000Z"],
])("in Rome, %s is %s", (input, expected) => {
  expect(parseFirmTime(input, ROME).toISOString()).toBe(expected)
})

test("a wall time that the clock change skips is refused", () => {
  expect(() => parseFirmTime("2027-03-28T02:30", ROME)).toThrow(
    expect.objectContaining({ code: "nonexistent_time" })
  )
})

test("a wall time that the clock change repeats is its first occurrence", () => {
  expect(formatFirmTime(parseFirmTime("2027-10-31T02:30", ROME), ROME)).toBe(
    "2027-10-31T02:30:00+02:00"
  )
})

test("instants on either side of a clock change keep their own offsets", () => {
  const instants = ["2027-03-28T00:59Z", "2027-03-28T01:00Z"]

  expect(instants.map((instant) => formatFirmTime(instant, ROME))).toEqual([
    "2027-03-28T01:59:00+01:00",
    "2027-03-28T03:00:00+02:00",
  ])
})

test("an instant belongs to the firm's date", () => {
  expect(formatFirmDate("2027-07-14T22:30Z", ROME)).toBe("2027-07-15")
})

test("a formatted time parses back to the same instant in any zone", () => {
  const seconds = fc.integer({ min: 1_700_000_000, max: 2_000_000_000 })
  const timeZones = fc.constantFrom(
    ROME,
    "UTC",
    "America/St_Johns",
    "Asia/Kathmandu",
    "Australia/Lord_Howe"
  )
  fc.assert(
    fc.property(seconds, timeZones, (second, timeZone) => {
      const instant = new Date(second * 1000)
      expect(
        parseFirmTime(formatFirmTime(instant, timeZone), timeZone)
      ).toEqual(instant)
    }),
    { seed: 1 }
  )
})
