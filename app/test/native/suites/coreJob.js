import { screen, waitFor } from "@testing-library/react-native"
import { CUSTOMERS } from "../../../../dev/demo/customers"
import { OWNER } from "../../../../dev/demo/staff"
import { phone } from "../fakes/phone"
import {
  fillFields,
  openScreen,
  pressButton,
  pressControl,
} from "../support/actions"
import { launchApp, launchAppAs } from "../support/launchApp"
import { fetchRequest, server } from "../support/server"

describe("the core job", () => {
  test("a new customer's request becomes a calendar event, which a cancellation removes", async () => {
    const customer = { phone: "+393931234567" }
    launchApp()

    await fillFields({ "Phone number": customer.phone })
    await pressButton("Send code")
    await screen.findByText("Enter your code")
    await fillFields({
      "Six-digit code": await server.findLatestCode(customer),
    })
    await fillFields({
      "Full name": "Ugo Pedretti",
      "Street and number": "Via Saragozza 71",
      "Town or city": "Bologna",
    })
    await pressButton("Save and continue")

    await pressButton("Electrical systems")
    await pressControl("checkbox", "Dead socket")
    await pressButton("Add a photo")
    await pressButton("Take a photo")
    await screen.findByRole("button", { name: "Remove photo 1" })
    await screen.findByRole("button", { name: /Change address/ })
    await pressButton("Send request")
    await screen.findByText(/^Request #/)
    const { id, photos } = await fetchRequest("Pedretti")
    expect(photos).toHaveLength(1)

    await server.callRoute(OWNER, "sendQuote", {
      params: { id },
      body: { amountCents: 25_000 },
    })
    await pressButton(/^Accept/)
    await screen.findByText("Accepted")

    await server.callRoute(OWNER, "offerSlots", {
      params: { id },
      body: {
        slots: [{ start: "2027-03-23T09:00:00+01:00", durationMin: 60 }],
      },
    })
    await pressButton("Choose a time")
    await pressButton(/^Confirm /)
    await pressButton("Add to calendar")
    await screen.findByText("Added to Personal")
    expect([...phone.events.values()]).toEqual([
      {
        calendarId: "1",
        title: "Technical service appointment",
        notes: expect.stringMatching(
          /^Via Saragozza 71, Bologna\nSupport: [+\d ]+$/
        ),
        startDate: "2027-03-23T08:00:00.000Z",
        endDate: "2027-03-23T09:00:00.000Z",
        alarmMinutesBefore: [60],
      },
    ])

    const { appointments } = await fetchRequest("Pedretti")
    await server.callRoute(OWNER, "cancelAppointment", {
      params: { id: appointments[0].id },
      body: {},
    })
    await waitFor(() => expect(phone.events.size).toBe(0))
  })

  test("staff send a quote, and offer slots once it is accepted", async () => {
    const customer = CUSTOMERS.irene
    const { id } = await server.callRoute(customer, "createRequest", {
      body: {
        type: "quote",
        area: "electrical",
        siteType: "residential",
        title: "Garden lighting",
        description: "Four lamps along the path.",
        lat: 44.49,
        lng: 11.34,
      },
    })
    await launchAppAs(OWNER)
    openScreen("RequestDetail", { requestId: id })

    await pressButton("Send quote")
    await fillFields({ Amount: "250" })
    await pressButton(/^Send quote · /)
    await screen.findByText("Accept by phone")
    const { quotes } = await fetchRequest("Garden lighting")
    await server.callRoute(customer, "acceptQuote", {
      params: { id: quotes[0].id },
    })
    await pressButton("Offer slots")
    await pressButton("Offer 3 slots")
    await screen.findByText("Waiting for the customer to choose")

    const request = await fetchRequest("Garden lighting")
    expect(request.quoteAmountCents).toBe(25_000)
    expect(request.slots).toHaveLength(3)
  })
})
