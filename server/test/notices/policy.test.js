import { languageSchema } from "@fusewell/contract"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { formatFirmTime } from "../../src/firm/firmTime"
import { composeNoticeText } from "../../src/notices/delivery/composeNotice"
import { TEMPLATE_RULES } from "../../src/notices/policy/templates"
import {
  getQuietHoursEnd,
  getReminderTime,
  getRetryTime,
} from "../../src/notices/policy/timing"
import { GSM_TEXT } from "../../src/senders/kannelSender"
import { TEST_FIRM } from "../support/testServer"

const SMS_LENGTH = 160

function composeEveryText(language) {
  return Object.keys(TEMPLATE_RULES).flatMap((template) =>
    [true, false].map((hasSignedIn) => {
      const content = {
        template,
        // The longest names of a weekday and a month in both languages.
        time: "2027-09-29T07:00:00Z",
        requestNumber: 10_001,
        amountCents: 1_234_567,
        technicianName: "Marco Bianchi",
      }
      return composeNoticeText(TEST_FIRM, {
        content,
        recipient: { language, hasSignedIn },
      }).text
    })
  )
}

describe.each(languageSchema.options)("every text in %s", (language) => {
  const texts = composeEveryText(language)

  test("stays within the GSM alphabet", () => {
    expect(texts.filter((text) => !GSM_TEXT.test(text))).toEqual([])
  })

  test("fits one SMS", () => {
    expect(texts.filter((text) => text.length > SMS_LENGTH)).toEqual([])
  })

  test("names its request, unless it is about the support chat", () => {
    expect(texts.filter((text) => !/#10001|chat/.test(text))).toEqual([])
  })
})

test("quiet hours run from 21:00 to the next 08:00 in any zone and season", () => {
  const instants = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2029-01-01"),
    noInvalidDate: true,
  })
  const timeZones = fc.constantFrom(
    "Europe/Rome",
    "America/Santiago",
    "Australia/Lord_Howe"
  )

  fc.assert(
    fc.property(instants, timeZones, (now, timeZone) => {
      const clockTime = formatFirmTime(now, timeZone).slice(11, 16)
      const end = getQuietHoursEnd(now, timeZone)

      expect(end === undefined).toBe(
        clockTime >= "08:00" && clockTime < "21:00"
      )
      if (!end) return
      expect(formatFirmTime(end, timeZone)).toContain("T08:00:00")
      expect(end - now).toBeGreaterThan(0)
      expect(end - now).toBeLessThanOrEqual(12 * 3_600_000)
    }),
    { seed: 7, numRuns: 500 }
  )
})

test("a reminder keeps its clock time across a clock change", () => {
  expect(getReminderTime("2027-03-28T09:00:00+02:00", "Europe/Rome")).toEqual(
    new Date("2027-03-27T16:00:00+01:00")
  )
})

test.each([
  ["a routine notice", false, [15, 30, 60, 120, 240, 240]],
  ["a time-critical notice", true, [15, 30, 60, 60, 60, 60]],
])(
  "the retries of %s back off to a cap",
  (_kind, isTimeCritical, expectedDelaysSec) => {
    const delaysSec = [0, 1, 2, 3, 4, 2000].map(
      (failureCount) =>
        getRetryTime(new Date(0), failureCount, isTimeCritical) / 1000
    )

    expect(delaysSec).toEqual(expectedDelaysSec)
  }
)
