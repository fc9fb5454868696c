import { expect, test } from "vitest"
import { deriveNextStep } from "../../src/requests/lifecycle/deriveNextStep"

const DEADLINE = "2027-03-08T08:00:00.000Z"
const SUBMITTED = {
  status: "submitted",
  type: "intervention",
  quoteExpiresAt: null,
  lastFreeSlotStart: null,
  wereSlotsOffered: false,
  visitStage: null,
  isChangeRequested: false,
  lastVisitOutcome: null,
  followUpAnswer: null,
}
const SCHEDULED = { status: "scheduled", visitStage: "planned" }
const SURVEYED = { status: "in_progress", lastVisitOutcome: "quote_to_follow" }

test.each([
  ["a new intervention", "offer_slots", {}],
  ["a new quote request", "send_quote", { type: "quote" }],
  [
    "a quote request whose survey slots were declined",
    "offer_slots",
    { type: "quote", wereSlotsOffered: true },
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
  [
    "a started visit",
    "await_finish",
    { status: "in_progress", visitStage: "started" },
  ],
  [
    "a visit that needs a return",
    "offer_slots",
    { status: "in_progress", lastVisitOutcome: "return_needed" },
  ],
  ["a survey", "send_quote", SURVEYED],
  [
    "a survey whose quote was accepted",
    "offer_slots",
    { ...SURVEYED, followUpAnswer: "accepted" },
  ],
  [
    "a survey whose quote was declined",
    "complete_request",
    { ...SURVEYED, followUpAnswer: "declined" },
  ],
  ["a closed request", "none", { status: "cancelled" }],
])("%s leads to %s", (_name, nextStep, facts) => {
  expect(deriveNextStep({ ...SUBMITTED, ...facts })).toEqual({
    nextStep,
    expiresAt: null,
  })
})

test.each([
  ["answer_quote", { status: "quoted", quoteExpiresAt: DEADLINE }],
  ["choose_slot", { lastFreeSlotStart: DEADLINE }],
])("the customer's step %s has a deadline", (nextStep, facts) => {
  expect(deriveNextStep({ ...SUBMITTED, ...facts })).toEqual({
    nextStep,
    expiresAt: DEADLINE,
  })
})
