import { getDefaultOutcome } from "screens/staff/FinishVisitScreen/finishForm"
import { expect, test } from "vitest"

test.each([
  ["a repair", "done", "intervention", []],
  ["a survey", "quote_to_follow", "quote", []],
  [
    "a survey with an open quote",
    "quote_to_follow",
    "quote",
    [{ status: "sent" }],
  ],
  ["an agreed installation", "done", "quote", [{ status: "accepted" }]],
])("%s finishes as %s by default", (_name, expectedOutcome, type, quotes) => {
  expect(getDefaultOutcome({ type, quotes })).toBe(expectedOutcome)
})
