import { beforeEach, describe, expect, test } from "vitest"
import {
  addConfirmedEmail,
  createEmergency,
  disableNotifications,
  listNoticeChannels,
  listNotices,
  listNoticeTexts,
  runDueNotices,
  startNoticeServer,
} from "../support/notices"
import {
  acceptQuote,
  correctPhone,
  createPhonedInRequest,
  createRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { bookVisit, offerSlots } from "../support/scheduling"
import {
  createCustomer,
  createPhoneNumber,
  signInOwner,
} from "../support/users"

const server = await startNoticeServer()
const owner = await signInOwner(server)
let customer
let request

beforeEach(async () => {
  customer = await createCustomer(server)
  request = await createRequest(customer)
})

describe("a quote", () => {
  test("is texted with the firm, the request, the amount and what to do", async () => {
    await sendQuote(owner, request)
    await runDueNotices(server)

    expect(listNoticeTexts(server, customer)).toEqual([
      `Rossi Impianti: Your quote for request #${request.number} comes to €250.00. Open the app to read and answer it.`,
    ])
  })

  test("is announced in the language that the customer has at send time", async () => {
    await sendQuote(owner, request)
    await customer.call("updateMe", { body: { language: "it" } })
    await runDueNotices(server)

    expect(listNoticeTexts(server, customer)).toEqual([
      expect.stringContaining("è di 250,00 €. Apri l'app"),
    ])
  })

  test("goes by mail alone to a confirmed address", async () => {
    customer = await addConfirmedEmail(server, customer)
    await sendQuote(owner, request)
    await runDueNotices(server)

    expect(listNotices(server, customer)).toMatchObject([
      {
        channel: "email",
        subject: `Rossi Impianti: Your quote is ready (request #${request.number})`,
        text: expect.stringContaining("€250.00"),
        html: expect.stringContaining("€250.00"),
      },
    ])
  })

  test("goes by SMS while the address is unconfirmed", async () => {
    const user = await customer.call("updateMe", {
      body: { email: "anna@example.com" },
    })
    await sendQuote(owner, request)
    await runDueNotices(server)

    expect(listNoticeChannels(server, user)).toEqual(["sms"])
  })

  test("revised at once is announced once, with the last amount", async () => {
    await sendQuote(owner, request, { amountCents: 2_500_000 })
    await sendQuote(owner, request, { amountCents: 26_000 })
    await runDueNotices(server)

    expect(listNoticeTexts(server, customer)).toEqual([
      expect.stringContaining("€260.00"),
    ])
  })

  test.each([
    ["accepted", (quote) => acceptQuote(customer, quote)],
    ["voided", () => setRequestStatus(owner, request, "cancelled")],
    ["silenced by the toggle", () => disableNotifications(customer)],
    ["deleted with its account", () => customer.call("deleteMe")],
  ])(
    "%s before its notice is due is not announced",
    async (_state, changeState) => {
      await changeState(await sendQuote(owner, request))
      await runDueNotices(server)

      expect(listNotices(server, customer)).toEqual([])
    }
  )
})

describe("offered slots", () => {
  test("are announced", async () => {
    await offerSlots(owner, request, ["2027-03-04T09:00"])
    await runDueNotices(server)

    expect(listNoticeTexts(server, customer)).toEqual([
      expect.stringContaining("Open the app to choose a time."),
    ])
  })

  test("are not announced once all are taken", async () => {
    await offerSlots(owner, request, ["2027-03-04T09:00"])
    const otherRequest = await createRequest(await createCustomer(server))
    await bookVisit(owner, otherRequest, "2027-03-04T09:00")
    await runDueNotices(server)

    expect(listNotices(server, customer)).toEqual([])
  })
})

describe("a phoned-in customer", () => {
  test("is asked to call, not to open the app", async () => {
    const phone = createPhoneNumber()
    await sendQuote(owner, await createPhonedInRequest(owner, phone))
    await runDueNotices(server)

    expect(listNoticeTexts(server, { phone })).toEqual([
      expect.stringContaining("To accept or decline it, call +390511234567."),
    ])
  })

  test("is reached at the corrected number", async () => {
    const phonedInRequest = await createPhonedInRequest(
      owner,
      createPhoneNumber()
    )
    await sendQuote(owner, phonedInRequest)
    await correctPhone(owner, phonedInRequest, customer.phone)
    await runDueNotices(server)

    expect(listNotices(server, customer)).toHaveLength(1)
  })
})

describe("a number corrected after its texts have left", () => {
  /** Resolves with the texts that the corrected number gets. */
  async function correctPhoneAfter(changeRequest) {
    const phonedInRequest = await createPhonedInRequest(
      owner,
      createPhoneNumber()
    )
    await changeRequest(phonedInRequest)
    await runDueNotices(server)

    const phone = createPhoneNumber()
    await correctPhone(owner, phonedInRequest, phone)
    await runDueNotices(server)
    return listNoticeTexts(server, { phone })
  }

  test("is told of the open quote", async () => {
    const texts = await correctPhoneAfter((job) => sendQuote(owner, job))

    expect(texts).toEqual([expect.stringContaining("€250.00")])
  })

  test("is told of the open offer", async () => {
    const texts = await correctPhoneAfter((job) =>
      offerSlots(owner, job, ["2027-03-10T09:00"])
    )

    expect(texts).toEqual([expect.stringContaining("ready to book your visit")])
  })

  test("is told of the booked visit", async () => {
    const texts = await correctPhoneAfter((job) =>
      bookVisit(owner, job, "2027-03-10T11:00")
    )

    expect(texts).toEqual([expect.stringContaining("11:00")])
  })

  test("gets no text when nothing is open", async () => {
    const texts = await correctPhoneAfter(async (job) => {
      await sendQuote(owner, job)
      await setRequestStatus(owner, job, "cancelled", "Duplicate")
    })

    expect(texts).toEqual([])
  })
})

describe("at night", () => {
  beforeEach(() => server.clock.setTime("2027-03-01T22:00+01:00"))

  test("a quote waits until 08:00", async () => {
    await sendQuote(owner, request)
    await runDueNotices(server)
    server.clock.setTime("2027-03-02T07:58+01:00")
    await runDueNotices(server)
    expect(listNotices(server, customer)).toEqual([])

    await runDueNotices(server)
    expect(listNotices(server, customer)).toHaveLength(1)
  })

  test("a quote for an emergency goes by SMS without waiting", async () => {
    customer = await addConfirmedEmail(server, customer)
    await sendQuote(owner, await createEmergency(customer))
    await runDueNotices(server)

    expect(listNoticeChannels(server, customer)).toEqual(["sms"])
  })
})
