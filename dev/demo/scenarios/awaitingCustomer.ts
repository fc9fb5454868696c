import { RequestScenario } from "../RequestScenario"
import type { Demo } from "../types"
import { applyReducedVat, createLabourLine, createLine } from "./quoteLines"

const SOLAR_LINES = [
  createLine("Solar panel, 430 W", 14, 16_500),
  createLine("Hybrid inverter, 6 kW", 1, 148_000),
  createLine("Mounting rails and cabling", 1, 96_000),
  createLabourLine(48),
  createLine("Grid connection paperwork", 1, 45_000),
]
const BATTERY_LINE = createLine("Battery, 10 kWh", 1, 420_000)

export function addRequestsAwaitingCustomer(demo: Demo) {
  const { timeline } = demo

  new RequestScenario(demo)
    .setMinutesAgo(85)
    .submitRequest("anna", {
      type: "intervention",
      area: "climate",
      title: "Not cooling",
      description: "The unit runs, but the air it blows is not cold.",
      picture: "airConditioner",
      preferredWindows: [timeline.getWorkdayPeriod(1, "08:00", "12:00")],
    })
    .waitMinutes(8)
    .markSeen()
    .sendMessage(
      "sara",
      "Hello Anna. Could you send a photo of the indoor unit while it runs?"
    )
    .waitMinutes(4)
    .sendMessage("anna", "Here it is. The red light blinks.", "airConditioner")
    .waitMinutes(17)
    .sendQuote({
      lines: [
        createLine("Leak test and repair", 1, 12_492),
        createLine("Refrigerant, per kg", 0.8, 10_000),
      ],
    })
    .waitMinutes(1)
    .sendMessage(
      "sara",
      "That light means it is low on refrigerant. The quote covers the repair and the refill."
    )

  new RequestScenario(demo)
    .setTime(-1, "14:10")
    .submitRequest("nicolo", {
      type: "intervention",
      area: "electrical",
      title: "Flickering lights",
      description:
        "The living room lights flicker whenever the washing machine spins.",
      preferredWindows: [timeline.getWorkdayPeriod(2, "14:00", "18:00")],
    })
    .waitMinutes(15)
    .markSeen()
    .waitMinutes(20)
    .offerSlots(
      { technician: "youssef", day: 2, time: "14:00", durationMin: 90 },
      { technician: "marco", day: 3, time: "11:00", durationMin: 90 },
      { technician: "marco", day: 5, time: "09:00", durationMin: 90 }
    )

  new RequestScenario(demo)
    .setTime(-2, "08:50")
    .submitRequest("elena", {
      type: "quote",
      area: "photovoltaic",
      title: "6 kW roof installation",
      description:
        "Detached house with a south-facing tiled roof of about 45 m². We use 5,200 kWh a year.",
      picture: "roof",
    })
    .waitMinutes(20)
    .markSeen()
    .setTime(-2, "15:30")
    .sendQuote({
      lines: SOLAR_LINES.map(applyReducedVat),
      notes: "Scaffolding is included. The work takes three days.",
    })
    .setTime(-2, "20:15")
    .sendMessage(
      "elena",
      "Thank you. Could you add a battery? We are mostly home in the evening."
    )
    .setTime(-1, "10:20")
    .sendQuote({
      lines: [...SOLAR_LINES, BATTERY_LINE].map(applyReducedVat),
      notes:
        "Now with a battery. Scaffolding is included, and the work takes three days.",
    })
    .waitMinutes(2)
    .sendMessage(
      "owner",
      "Of course. The new quote has a 10 kWh battery, enough for a usual evening."
    )
    .addNote(
      "She is comparing two other offers. Call her if there is no answer in a week."
    )
}
