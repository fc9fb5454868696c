import {
  DELETED_USER_NAME,
  LANGUAGES,
  NEXT_STEPS,
  REQUEST_STATUSES,
  requestEventKindSchema,
} from "@fusewell/contract"
import { describe, expect, test } from "vitest"
import { i18n } from "locales/i18n"
import { createFormatter } from "utils/formatter"
import { createRequestWording } from "utils/requestWording"

const NOW_MS = Date.parse("2027-03-01T07:00:00Z")
const VISIT_START = "2027-03-02T09:00:00+01:00"
const REQUEST = {
  area: "climate",
  status: "submitted",
  nextStep: "offer_slots",
  isSeen: true,
  isUrgent: false,
  quoteAmountCents: 25_000,
  visitStart: VISIT_START,
}
const UNSEEN_EMERGENCY = { area: "emergency_electrical", isSeen: false }
const QUOTED = { status: "quoted", nextStep: "answer_quote" }
const SCHEDULED = { status: "scheduled", nextStep: "await_visit" }
const UNRESOLVED_TEXT = /[{_]|\b(undefined|null)\b/

function createWording(role, language = "en") {
  return createRequestWording({
    t: i18n.getFixedT(language, ["requests", "common"]),
    format: createFormatter(language, () => NOW_MS),
    viewer: { id: "viewer", role },
    currency: "EUR",
  })
}

test.each([
  ["customer", "Quoted · €250.00 to review", "waiting", QUOTED],
  ["staff", "Quoted · waiting on customer", "waiting", QUOTED],
  ["staff", "Quoted · accepted, offer slots", "active", { status: "quoted" }],
  ["customer", "Submitted · not yet seen", "accent", UNSEEN_EMERGENCY],
  ["staff", "Submitted · emergency, not yet seen", "accent", UNSEEN_EMERGENCY],
  [
    "staff",
    "Submitted · emergency, send a technician",
    "accent",
    { ...UNSEEN_EMERGENCY, isSeen: true },
  ],
  ["staff", "Submitted · urgent, offer slots", "accent", { isUrgent: true }],
  [
    "staff",
    "Scheduled · tomorrow, 09:00",
    "good",
    { ...SCHEDULED, isUrgent: true },
  ],
  [
    "customer",
    "Completed · work not carried out",
    "secondary",
    { status: "completed", nextStep: "none", isNotCarriedOut: true },
  ],
  [
    "customer",
    "Cancelled",
    "secondary",
    { status: "cancelled", nextStep: "none" },
  ],
])("%s reads %j in the %s tone", (role, text, tone, fields) => {
  expect(createWording(role).describeStatus({ ...REQUEST, ...fields })).toEqual(
    { text, tone }
  )
})

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(["customer", "staff"])(
    "each status line for %s starts with the status",
    (role) => {
      const { describeStatus } = createWording(role, language)
      for (const status of REQUEST_STATUSES) {
        const expectedStart = i18n.t(`requestStatus.${status}`, {
          lng: language,
        })
        for (const nextStep of NEXT_STEPS) {
          const { text } = describeStatus({ ...REQUEST, status, nextStep })
          expect(text.split(" · ")[0]).toBe(expectedStart)
          expect(text).not.toMatch(UNRESOLVED_TEXT)
        }
      }
    }
  )

  test("each kind of event has its wording", () => {
    const { describeEvent } = createWording("customer", language)
    for (const kind of requestEventKindSchema.options) {
      expect(
        describeEvent({ kind, details: { start: VISIT_START } })
      ).not.toMatch(UNRESOLVED_TEXT)
    }
  })
})

test("an event gives its visit's date rather than a relative day", () => {
  const event = { kind: "visit_booked", details: { start: VISIT_START } }
  expect(createWording("customer").describeEvent(event)).toBe(
    "Visit booked for Tue 2 Mar, 09:00"
  )
})

test.each([
  ["customer", "viewer", "Anna Ferri", "Tu"],
  ["customer", "other", "Marco Bianchi", "Marco"],
  ["staff", "other", "Anna Ferri", "Anna Ferri"],
  ["staff", "other", DELETED_USER_NAME, "Utente eliminato"],
])("%s reads the actor %s, %s, as %j", (role, actorId, actorName, expected) => {
  expect(createWording(role, "it").describeActor({ actorId, actorName })).toBe(
    expected
  )
})
