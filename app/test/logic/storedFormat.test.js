import { routes } from "@fusewell/contract"
import { messageDraftSchema } from "screens/common/ChatScreen/messageDraft"
import { finishDraftSchema } from "screens/staff/FinishVisitScreen/finishForm"
import { quoteValuesSchema } from "screens/staff/SendQuoteScreen/quoteForm"
import { accountApi } from "services/api/accountApi"
import { getFingerprint } from "services/reminders/reminderEvent"
import { storedDraftSchema } from "hooks/useRequestDrafts"
import { describe, expect, test } from "vitest"
import { launchStandInPhone } from "../../../dev/test/support/standInPhone"
import storedValues from "./fixtures/storage-1.0.json"

function launchUpgradedPhone() {
  const tokens = { accessToken: "access", refreshToken: "refresh" }
  return launchStandInPhone({ storedValues, tokens, isOnline: false })
}

describe("storage written by release 1.0", () => {
  test("opens signed in, with the firm", async () => {
    const { state } = await launchUpgradedPhone()

    expect(state.session).toMatchObject({
      user: { fullName: "Anna Ferri" },
      firm: { name: "Rossi Impianti" },
    })
  })

  test("keeps its cache", async () => {
    const phone = await launchUpgradedPhone()

    const page = phone.getCachedData(accountApi.endpoints.listAddresses)

    expect(page.items).toMatchObject([{ line: "Via dei Tigli 14" }])
  })

  test("keeps its outbox, in order", async () => {
    const { outboxItems } = await launchUpgradedPhone()

    expect(outboxItems).toMatchObject([
      { text: "Refused message", errorCode: "not_found" },
      { text: "Pending message", errorCode: null, photos: [{ width: 64 }] },
      { kind: "request", newAddress: { label: "Shop" } },
      {
        kind: "visit",
        update: { report: { workDone: "Replaced the breaker" } },
      },
    ])
  })

  test("holds queued bodies that the routes still accept", async () => {
    const [, , request, visit] = (await launchUpgradedPhone()).outboxItems
    const addressId = request.clientId

    const results = [
      routes.createAddress.body.safeParse(request.newAddress),
      routes.createRequest.body.safeParse({ ...request.body, addressId }),
      routes.updateVisit.body.safeParse(visit.update),
    ]

    expect(results.flatMap(({ error }) => error?.issues ?? [])).toEqual([])
  })

  test("keeps its reminder settings", async () => {
    const phone = await launchUpgradedPhone()

    await phone.engine.reminders.sync()

    expect(phone.state.reminders.settings.calendarId).toBe("work")
  })

  test("keeps a reminder that still matches its event", async () => {
    const phone = await launchUpgradedPhone()
    const fingerprint = getFingerprint({
      title: "Technical service appointment",
      notes: "Via dei Tigli 14, Bologna\nSupport: +39 051 123 4567",
      start: "2027-03-02T08:00:00.000Z",
      end: "2027-03-02T09:00:00.000Z",
    })

    await phone.engine.reminders.sync()

    expect(phone.state.reminders.items).toMatchObject([
      { eventId: "412", fingerprint, isRemoving: false },
    ])
  })

  test.each([
    ["request:", storedDraftSchema],
    ["chat:", messageDraftSchema],
    ["quote:", quoteValuesSchema],
    ["workReport:", finishDraftSchema],
  ])("keeps its draft under %s", async (keyPrefix, schema) => {
    const { engine } = await launchUpgradedPhone()

    const drafts = engine.drafts.listDrafts(keyPrefix, schema)

    expect(JSON.stringify(drafts)).toContain("Draft text")
  })
})
