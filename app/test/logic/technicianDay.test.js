import {
  createSpan,
  getAvailability,
  getVisibleSpan,
  listTechnicianDays,
} from "utils/technicianDay"
import { describe, expect, test } from "vitest"

const MONDAY = "2027-03-01"
const EMPTY_AGENDA = { appointments: [], timeOff: [] }

function createMember(fullName, trades = ["electrical"]) {
  return {
    id: fullName,
    fullName,
    trades,
    weeklyHours: [{ weekday: 1, start: "08:00", end: "18:00" }],
  }
}
const MARCO = createMember("Marco Bassi")

function createMarchEntry(start, end, fields) {
  return {
    start: `2027-03-${start}:00+01:00`,
    end: `2027-03-${end}:00+01:00`,
    technicianId: MARCO.id,
    technicianName: MARCO.fullName,
    requestId: "other",
    status: "confirmed",
    ...fields,
  }
}

function listShortNames(agenda, team) {
  return listTechnicianDays(agenda, team, MONDAY).map(
    ({ shortName }) => shortName
  )
}

describe("listTechnicianDays", () => {
  test("splits a visit at midnight", () => {
    const agenda = {
      ...EMPTY_AGENDA,
      appointments: [createMarchEntry("01T23:00", "02T01:00")],
    }
    const visitsByDay = [MONDAY, "2027-03-02"].map(
      (date) => listTechnicianDays(agenda, [MARCO], date)[0].visits
    )
    expect(visitsByDay).toMatchObject([
      [{ startMin: 1380, endMin: 1440 }],
      [{ startMin: 0, endMin: 60 }],
    ])
  })

  test("omits time off that ends at the day's start", () => {
    const agenda = {
      ...EMPTY_AGENDA,
      timeOff: [createMarchEntry("01T00:00", "02T00:00")],
    }
    expect(
      listTechnicianDays(agenda, [MARCO], "2027-03-02")[0].timeOff
    ).toEqual([])
  })

  test("omits office staff", () => {
    expect(
      listShortNames(EMPTY_AGENDA, [createMember("Giulia Rossi", []), MARCO])
    ).toEqual(["Marco"])
  })

  test("includes a former member who has a visit", () => {
    expect(
      listShortNames(
        {
          ...EMPTY_AGENDA,
          appointments: [createMarchEntry("01T09:00", "01T10:00")],
        },
        []
      )
    ).toEqual(["Marco"])
  })

  test("tells apart colleagues who share a first name", () => {
    expect(
      listShortNames(EMPTY_AGENDA, [MARCO, createMember("Marco Neri")])
    ).toEqual(["Marco Bassi", "Marco Neri"])
  })
})

function createPlan(clockTime, area = "emergency_electrical") {
  return {
    ...createSpan(`${MONDAY}T${clockTime}`, 60),
    requestId: "planned",
    area,
  }
}

describe("getAvailability", () => {
  const agenda = {
    appointments: [
      createMarchEntry("01T09:00", "01T10:00"),
      createMarchEntry("01T11:00", "01T12:00", { requestId: "planned" }),
      createMarchEntry("01T13:00", "01T14:00", { status: "done" }),
    ],
    timeOff: [createMarchEntry("01T15:00", "01T16:00")],
  }
  const [day] = listTechnicianDays(agenda, [MARCO], MONDAY)

  test.each([
    ["overlapping a visit", "09:30", "busy"],
    ["adjacent to a visit", "10:00", "free"],
    ["overlapping the request's own visit", "11:15", "free"],
    ["overlapping a finished visit", "13:00", "free"],
    ["overlapping time off", "14:15", "timeOff"],
    ["past the end of the shift", "17:15", "offDuty"],
  ])("an hour %s, at %s, is %s", (_description, clockTime, expected) => {
    expect(getAvailability(day, createPlan(clockTime))).toBe(expected)
  })

  test("a free technician without the request's trade is otherTrade", () => {
    expect(getAvailability(day, createPlan("10:00", "climate"))).toBe(
      "otherTrade"
    )
  })
})

test("getVisibleSpan widens the working day to whole hours", () => {
  expect(
    getVisibleSpan([{ startMin: 20 * 60 + 10, endMin: 21 * 60 + 10 }])
  ).toEqual({ startMin: 8 * 60, endMin: 22 * 60 })
})
