import fc from "fast-check"
import { expect, test } from "vitest"
import { Timeline } from "../demo/Timeline"
import { createAdjustableClock } from "../server/adjustableClock"

const anyTime = fc.date({
  min: new Date("2027-01-01"),
  max: new Date("2031-01-01"),
  noInvalidDate: true,
})
const anyDayOffset = fc.integer({ min: -20, max: 5 })

function formatInRome(time, options) {
  return time.toLocaleString("en-GB", { timeZone: "Europe/Rome", ...options })
}

function assertForAnyDay(assertion) {
  fc.assert(
    fc.property(anyTime, anyDayOffset, (now, dayOffset) =>
      assertion(new Timeline(now), dayOffset)
    ),
    { seed: 1, numRuns: 500 }
  )
}

test("day offsets keep their order on any weekday and at any hour", () => {
  assertForAnyDay((timeline, dayOffset) => {
    const dayEnd = timeline.getWorkdayTime(dayOffset, "23:59")
    const nextDayStart = timeline.getWorkdayTime(dayOffset + 1, "00:00")

    expect(nextDayStart.getTime()).toBeGreaterThan(dayEnd.getTime())
  })
})

test("a workday time is the firm's wall time, whatever its offset", () => {
  assertForAnyDay((timeline, dayOffset) => {
    const time = timeline.getWorkdayTime(dayOffset, "09:00")

    expect(formatInRome(time, { timeStyle: "short" })).toBe("09:00")
  })
})

test("runs the steps up to now in order of time", async () => {
  const clock = createAdjustableClock("2027-03-01T10:00:00Z")
  const timeline = new Timeline(clock.now())
  const runTimes = []
  for (const minutesAgo of [5, -1, 30]) {
    timeline.addStep(timeline.getMinutesAgo(minutesAgo), async () =>
      runTimes.push(clock.now())
    )
  }

  await timeline.runSteps(clock)

  expect(runTimes).toEqual([
    new Date("2027-03-01T09:30:00Z"),
    new Date("2027-03-01T09:55:00Z"),
  ])
})
