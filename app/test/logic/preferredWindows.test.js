import { expect, test } from "vitest"
import {
  createWindow,
  findDayPart,
  listQuickWindows,
  normalizeWindows,
} from "utils/preferredWindows"

test.each([
  [
    "2027-03-01T10:00",
    ["2027-03-01T08:00", "2027-03-01T14:00", "2027-03-02T08:00"],
  ],
  [
    "2027-03-01T10:01",
    ["2027-03-01T14:00", "2027-03-02T08:00", "2027-03-02T14:00"],
  ],
  [
    "2027-12-31T23:30",
    ["2028-01-01T08:00", "2028-01-01T14:00", "2028-01-02T08:00"],
  ],
])("at %s the quick choices start at %j", (now, expectedStarts) => {
  expect(listQuickWindows(now).map(({ start }) => start)).toEqual(
    expectedStarts
  )
})

test("windows are sorted, and a repeated one is dropped", () => {
  const morning = createWindow("2027-03-01", "morning")
  const afternoon = createWindow("2027-03-01", "afternoon")
  expect(normalizeWindows([afternoon, morning, { ...morning }])).toEqual([
    morning,
    afternoon,
  ])
})

test.each([
  ["2027-03-29T12:00:00+02:00", "morning"],
  ["2027-03-29T18:00:00+02:00", "allDay"],
  ["2027-03-29T11:00:00+02:00", undefined],
  ["2027-03-30T12:00:00+02:00", undefined],
])(
  "a window from 08:00 on 29 March to %s has the day part %s",
  (end, expected) => {
    expect(findDayPart({ start: "2027-03-29T08:00:00+02:00", end })).toBe(
      expected
    )
  }
)
