import { AREAS, tradeSchema } from "@fusewell/contract"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { rankSuggestions } from "../../src/scheduling/suggestions/rankSuggestions"

const HOUR_MS = 3_600_000
const OFFICE_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  start: "08:00",
  end: "18:00",
}))

function createTechnician(
  id,
  trades = ["electrical"],
  weeklyHours = OFFICE_HOURS
) {
  return { id, fullName: id, trades, weeklyHours }
}

function createInput({ request, ...overrides } = {}) {
  return {
    now: new Date("2027-03-01T19:00:00+01:00"),
    timeZone: "Europe/Rome",
    durationMin: 90,
    technicians: [createTechnician("marco")],
    visits: [],
    timeOff: [],
    offeredSlots: [],
    ...overrides,
    request: {
      area: "electrical",
      isUrgent: false,
      city: "Forlì",
      preferredWindows: [],
      declinedPeriods: [],
      ...request,
    },
  }
}

function createMarchPeriod(day, startTime, endTime, fields) {
  return {
    start: `2027-03-${day}T${startTime}:00+01:00`,
    end: `2027-03-${day}T${endTime}:00+01:00`,
    ...fields,
  }
}

function getBest(overrides) {
  return rankSuggestions(createInput(overrides))[0]
}

function listBestStarts(overrides) {
  return rankSuggestions(createInput(overrides))
    .slice(0, 3)
    .map(({ start }) => start.slice(5, 16))
}

describe("rankSuggestions", () => {
  test("spreads the best three over days and times of day", () => {
    expect(listBestStarts()).toEqual([
      "03-02T08:00",
      "03-03T11:00",
      "03-04T14:00",
    ])
  })

  test("puts a preferred window first, even months ahead", () => {
    const preferredWindows = [
      { start: "2027-06-10T12:00:00Z", end: "2027-06-10T16:00:00Z" },
    ]
    expect(getBest({ request: { preferredWindows } })).toMatchObject({
      start: "2027-06-10T14:00:00+02:00",
      reasons: ["preferred_window", "trade_match"],
    })
  })

  test("waits a day for a technician who is in the same town, however it is spelled", () => {
    const technicians = [createTechnician("marco"), createTechnician("sara")]
    const visits = [
      createMarchPeriod("03", "08:00", "09:00", {
        technicianId: "sara",
        city: " FORLI",
      }),
    ]
    expect(getBest({ technicians, visits })).toMatchObject({
      start: "2027-03-03T09:30:00+01:00",
      technicianId: "sara",
      reasons: ["same_town", "trade_match"],
    })
  })

  test("leaves time to travel from the previous visit", () => {
    const visits = [
      createMarchPeriod("02", "08:00", "10:00", {
        technicianId: "marco",
        city: "Imola",
      }),
    ]
    expect(getBest({ visits }).start).toBe("2027-03-02T10:30:00+01:00")
  })

  test("gives a tie to the technician with the lighter day", () => {
    const technicians = [createTechnician("marco"), createTechnician("sara")]
    const visits = [
      createMarchPeriod("02", "15:00", "16:00", {
        technicianId: "marco",
        city: "Imola",
      }),
    ]
    expect(getBest({ technicians, visits }).technicianId).toBe("sara")
  })

  test("gives an emergency the soonest times, even those offered to someone else", () => {
    const starts = listBestStarts({
      now: new Date("2027-03-02T09:05:00+01:00"),
      request: { area: "emergency_electrical" },
      offeredSlots: [
        createMarchPeriod("02", "09:00", "12:00", { technicianId: "marco" }),
      ],
    })
    expect(starts).toEqual(["03-02T09:30", "03-02T11:00", "03-02T12:30"])
  })

  test("keeps an urgent request on the first free day", () => {
    expect(listBestStarts({ request: { isUrgent: true } })).toEqual([
      "03-02T08:00",
      "03-02T11:00",
      "03-02T14:00",
    ])
  })

  test("falls back to another trade, but never to office staff", () => {
    const technicians = [
      createTechnician("giulia", []),
      createTechnician("marco"),
    ]
    expect(
      getBest({ technicians, request: { area: "climate" } })
    ).toMatchObject({ technicianId: "marco", reasons: ["soonest"] })
  })

  test("returns nothing when no working period is long enough", () => {
    expect(rankSuggestions(createInput({ durationMin: 720 }))).toEqual([])
  })
})

describe("for any team and request", () => {
  // The search range includes the clock change of 28 March.
  const BASE_MS = Date.parse("2027-03-24T00:00:00Z")
  const TECHNICIAN_IDS = ["marco", "sara", "davide"]

  const periodArbitrary = fc
    .record({
      startQuarter: fc.nat(7 * 96),
      quarterCount: fc.integer({ min: 1, max: 60 }),
      technicianId: fc.constantFrom(...TECHNICIAN_IDS),
      city: fc.constantFrom("Forlì", "Imola", null),
    })
    .map(({ startQuarter, quarterCount, ...fields }) => ({
      ...fields,
      start: new Date(BASE_MS + (startQuarter * HOUR_MS) / 4).toISOString(),
      end: new Date(
        BASE_MS + ((startQuarter + quarterCount) * HOUR_MS) / 4
      ).toISOString(),
    }))
  const workingPeriodArbitrary = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    start: fc.constantFrom("00:00", "07:45", "08:00", "09:30"),
    end: fc.constantFrom("12:00", "14:15", "18:00", "23:59"),
  })
  const technicianArbitraries = TECHNICIAN_IDS.map((id) =>
    fc
      .tuple(
        fc.subarray(tradeSchema.options),
        fc.array(workingPeriodArbitrary, { maxLength: 7 })
      )
      .map(([trades, weeklyHours]) => createTechnician(id, trades, weeklyHours))
  )
  const inputArbitrary = fc
    .record({
      now: fc.nat(72 * HOUR_MS).map((offsetMs) => new Date(BASE_MS + offsetMs)),
      durationMin: fc.constantFrom(15, 60, 90, 240),
      technicians: fc.tuple(...technicianArbitraries),
      visits: fc.array(periodArbitrary, { maxLength: 25, size: "max" }),
      timeOff: fc.array(periodArbitrary, { maxLength: 4 }),
      offeredSlots: fc.array(periodArbitrary),
      request: fc.record({
        area: fc.constantFrom(...AREAS),
        isUrgent: fc.boolean(),
        preferredWindows: fc.array(periodArbitrary, { maxLength: 3 }),
        declinedPeriods: fc.array(periodArbitrary, { maxLength: 3 }),
      }),
    })
    .map(createInput)

  function assertForEachSuggestion(assertSuggestion) {
    const property = fc.property(inputArbitrary, (input) => {
      const suggestions = rankSuggestions(input)
      for (const suggestion of suggestions) {
        const technician = input.technicians.find(
          ({ id }) => id === suggestion.technicianId
        )
        assertSuggestion({ suggestion, suggestions, technician, input })
      }
    })
    fc.assert(property, { seed: 20270301, numRuns: 150 })
  }

  function listOverlaps(periods, { start, end }) {
    return periods.filter(
      (period) =>
        Date.parse(period.start) < Date.parse(end) &&
        Date.parse(start) < Date.parse(period.end)
    )
  }

  test("a suggestion lies in the future and has the requested duration", () => {
    assertForEachSuggestion(({ suggestion: { start, end }, input }) => {
      expect(Date.parse(start)).toBeGreaterThan(input.now.getTime())
      expect(Date.parse(end) - Date.parse(start)).toBe(
        input.durationMin * 60_000
      )
    })
  })

  test("a suggestion avoids its technician's visits and time off", () => {
    assertForEachSuggestion(({ suggestion, technician, input }) => {
      const busyPeriods = [...input.visits, ...input.timeOff].filter(
        ({ technicianId }) => technicianId === technician.id
      )
      expect(listOverlaps(busyPeriods, suggestion)).toEqual([])
    })
  })

  test("a suggestion avoids the times that the customer declined", () => {
    assertForEachSuggestion(({ suggestion, input }) => {
      expect(listOverlaps(input.request.declinedPeriods, suggestion)).toEqual(
        []
      )
    })
  })

  test("a suggestion lies inside its technician's working hours", () => {
    assertForEachSuggestion(({ suggestion: { start, end }, technician }) => {
      const weekday = new Date(start.slice(0, 10)).getUTCDay() || 7
      const isAtWork = technician.weeklyHours.some(
        (hours) =>
          hours.weekday === weekday &&
          hours.start <= start.slice(11, 16) &&
          end.slice(11, 16) <= hours.end
      )
      expect(isAtWork).toBe(true)
    })
  })

  test("a suggestion has the right trade whenever anyone has it", () => {
    assertForEachSuggestion(({ technician, input }) => {
      const trade = input.request.area.replace("emergency_", "")
      expect(technician.trades.includes(trade)).toBe(
        input.technicians.some(({ trades }) => trades.includes(trade))
      )
    })
  })

  test("no two suggestions overlap", () => {
    assertForEachSuggestion(({ suggestion, suggestions }) => {
      expect(listOverlaps(suggestions, suggestion)).toEqual([suggestion])
    })
  })

  test("an emergency's suggestions start with the soonest", () => {
    const property = fc.property(inputArbitrary, (input) => {
      const [best] = rankSuggestions({
        ...input,
        request: { ...input.request, area: "emergency_electrical" },
      })
      fc.pre(best !== undefined)
      expect(best.reasons).toContain("soonest")
    })
    fc.assert(property, { seed: 20270301 })
  })
})
