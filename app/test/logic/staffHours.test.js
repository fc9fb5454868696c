import { describe, expect, test } from "vitest"
import {
  createPeriod,
  describePeriod,
  selectRangeDate,
} from "screens/staff/StaffMemberScreen/timeOff"
import {
  findShiftError,
  replaceShifts,
  suggestNextShift,
} from "screens/staff/StaffMemberScreen/weeklyHours"
import { createFormatter } from "utils/formatter"
import { findOverlapping } from "utils/wallTime"

describe("weekly hours", () => {
  const morning = { start: "08:00", end: "12:00" }
  const afternoon = { start: "12:00", end: "18:00" }

  test("replacing shifts leaves other weekdays alone", () => {
    const weeklyHours = [
      { weekday: 1, ...morning },
      { weekday: 2, ...morning },
    ]
    expect(replaceShifts(weeklyHours, [2, 6], [afternoon])).toEqual([
      { weekday: 1, ...morning },
      { weekday: 2, ...afternoon },
      { weekday: 6, ...afternoon },
    ])
  })

  test.each([
    [[afternoon, morning], null],
    [[morning, { start: "11:45", end: "13:00" }], "overlap"],
    [[{ start: "09:00", end: "09:00" }], "endBeforeStart"],
  ])("the error of %j is %s", (shifts, expected) => {
    expect(findShiftError(shifts)).toBe(expected)
  })

  test("a suggested shift ends before midnight", () => {
    expect(suggestNextShift([{ start: "14:00", end: "21:00" }])).toEqual({
      start: "22:00",
      end: "23:45",
    })
  })
})

describe("time off", () => {
  const formatter = createFormatter("en", () => Date.parse("2027-03-01"))
  const oneDay = { firstDate: "2027-03-29", lastDate: null }
  const threeDays = { firstDate: "2027-03-29", lastDate: "2027-03-31" }

  test("whole days last until the midnight after the last one", () => {
    expect(createPeriod(threeDays, null)).toEqual({
      start: "2027-03-29T00:00",
      end: "2027-04-01T00:00",
    })
  })

  test("tapping an earlier day restarts the range", () => {
    expect(selectRangeDate(oneDay, "2027-03-20")).toEqual({
      firstDate: "2027-03-20",
      lastDate: null,
    })
  })

  test.each([
    ["Mon 29 Mar", oneDay, null],
    ["Mon 29 Mar – Wed 31 Mar", threeDays, null],
    ["Mon 29 Mar, 09:00 – 11:00", oneDay, { start: "09:00", end: "11:00" }],
  ])("a period reads %s", (expected, range, hours) => {
    expect(describePeriod(createPeriod(range, hours), formatter)).toBe(expected)
  })

  test("a visit that only touches the period does not conflict", () => {
    const touching = {
      start: "2027-03-29T08:00+02:00",
      end: "2027-03-29T09:00+02:00",
    }
    const overlapping = { ...touching, end: "2027-03-29T09:15+02:00" }
    const period = { start: touching.end, end: "2027-03-29T11:00+02:00" }
    expect(findOverlapping([touching, overlapping], period)).toEqual([
      overlapping,
    ])
  })
})
