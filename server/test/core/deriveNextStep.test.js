import { expect, test } from "vitest"
import { deriveNextStep } from "../../src/requests/lifecycle/deriveNextStep"

const NOW = new Date("2027-03-04T08:00:00Z")
const PAST = "2027-03-03T08:00:00Z"
const FUTURE = "2027-03-08T08:00:00Z"
const SUBMITTED = {
  status: "submitted",
  type: "intervention",
  quoteExpiresAt: null,
  isQuoteForExtraWork: false,
  lastFreeSlotStart: null,
  wasVisitProposed: false,
  visitStage: null,
  visitOverdueAt: null,
  isChangeRequested: false,
  hasTimeOffConflict: false,
  lastVisitOutcome: null,
  isFollowUpAccepted: null,
}
const SCHEDULED = {
  status: "scheduled",
  visitStage: "planned",
  visitOverdueAt: FUTURE,
}
const STARTED = { ...SCHEDULED, status: "in_progress", visitStage: "started" }
const SURVEYED = { status: "in_progress", lastVisitOutcome: "quote_to_follow" }

test.each([
  ["a new intervention", "offer_slots", {}],
  ["a new quote request", "send_quote", { type: "quote" }],
  [
    "a quote request whose survey slots were declined",
    "offer_slots",
    { type: "quote", wasVisitProposed: true },
  ],
  ["an accepted quote", "offer_slots", { type: "quote", status: "quoted" }],
  ["a booked visit", "await_visit", SCHEDULED],
  [
    "a request for another time",
    "offer_slots",
    { ...SCHEDULED, isChangeRequested: true },
  ],
  [
    "a technician on the way",
    "await_arrival",
    { ...SCHEDULED, visitStage: "on_way" },
  ],
  ["a started visit", "await_finish", STARTED],
  [
    "a visit that needs a return",
    "offer_slots",
    { status: "in_progress", lastVisitOutcome: "return_needed" },
  ],
  ["a survey", "send_quote", SURVEYED],
  [
    "a survey whose quote was accepted",
    "offer_slots",
    { ...SURVEYED, isFollowUpAccepted: true },
  ],
  [
    "a survey whose quote was declined",
    "complete_request",
    { ...SURVEYED, isFollowUpAccepted: false },
  ],
  ["an open quote", "answer_quote", { quoteExpiresAt: FUTURE }],
  ["an expired quote", "renew_quote", { quoteExpiresAt: PAST }],
  [
    "an expired quote for extra work",
    "offer_slots",
    { status: "quoted", quoteExpiresAt: PAST, isQuoteForExtraWork: true },
  ],
  [
    "an expired quote beside a booked visit",
    "await_visit",
    { ...SCHEDULED, quoteExpiresAt: PAST },
  ],
  ["an open offer", "choose_slot", { lastFreeSlotStart: FUTURE }],
  [
    "an offer whose slots have passed",
    "offer_slots",
    { lastFreeSlotStart: PAST },
  ],
  [
    "a request for another time beside an open quote",
    "offer_slots",
    { ...SCHEDULED, isChangeRequested: true, quoteExpiresAt: FUTURE },
  ],
  [
    "a visit during time off",
    "move_visit",
    { ...SCHEDULED, hasTimeOffConflict: true },
  ],
  [
    "other times offered for a visit during time off",
    "choose_slot",
    { ...SCHEDULED, hasTimeOffConflict: true, lastFreeSlotStart: FUTURE },
  ],
  [
    "a visit that was never started",
    "check_visit",
    { ...SCHEDULED, visitOverdueAt: PAST },
  ],
  [
    "a visit that was never finished",
    "check_visit",
    { ...STARTED, visitOverdueAt: PAST },
  ],
  ["a closed request", "none", { status: "cancelled" }],
])("%s leads to %s", (_name, expectedStep, facts) => {
  expect(deriveNextStep({ ...SUBMITTED, ...facts }, NOW).nextStep).toBe(
    expectedStep
  )
})

test("a step expires at the earliest future deadline", () => {
  const facts = {
    ...SUBMITTED,
    ...SCHEDULED,
    quoteExpiresAt: "2027-04-01T00:00:00Z",
    lastFreeSlotStart: PAST,
  }

  expect(deriveNextStep(facts, NOW).expiresAt).toEqual(new Date(FUTURE))
})
