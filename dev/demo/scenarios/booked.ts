import { RequestScenario } from "../RequestScenario"
import type { Demo } from "../types"
import { createLabourLine, createLine } from "./quoteLines"

export function addBookedRequests(demo: Demo) {
  new RequestScenario(demo)
    .setTime(-2, "08:20")
    .submitRequest("luca", {
      type: "quote",
      area: "electrical",
      title: "Add kitchen sockets",
      description:
        "Four more sockets above the worktop, and a separate line for an induction hob.",
    })
    .waitMinutes(95)
    .sendQuote({
      lines: [
        createLine("Socket, fitted", 4, 2800),
        createLine("Dedicated 32 A line", 1, 14_500),
        createLabourLine(3),
      ],
    })
    .setTime(-2, "13:10")
    .acceptQuote()
    .waitMinutes(55)
    .offerSlots(
      { technician: "youssef", day: 1, time: "09:00", durationMin: 180 },
      { technician: "marco", day: 4, time: "14:00", durationMin: 180 }
    )
    .waitMinutes(35)
    .bookFirstSlot()
    .waitMinutes(3)
    .sendMessage("luca", "Will the power be off all morning? I work from home.")
    .waitMinutes(22)
    .sendMessage(
      "youssef",
      "Only for about 20 minutes, and I will warn you first."
    )

  new RequestScenario(demo)
    .setTime(-3, "12:35")
    .submitRequest("anna", {
      type: "intervention",
      area: "boiler_plumbing",
      title: "Yearly boiler service",
      description: "The yearly service and flue check are due this month.",
    })
    .waitMinutes(100)
    .offerSlots(
      { technician: "davide", day: 2, time: "09:00", durationMin: 90 },
      { technician: "sara", day: 4, time: "14:00", durationMin: 90 }
    )
    .setTime(-3, "18:05")
    .bookFirstSlot()

  new RequestScenario(demo)
    .setTime(-4, "08:10")
    .submitRequest("workshop", {
      type: "intervention",
      area: "electrical",
      title: "Compressor trips the line",
      description:
        "The three-phase compressor trips its breaker on about one start in three.",
      picture: "trippedSwitchboard",
    })
    .waitMinutes(30)
    .sendQuote({
      lines: [createLine("Fault finding", 1, 9000), createLabourLine(1)],
    })
    .waitMinutes(45)
    .acceptQuote()
    .waitMinutes(10)
    .bookDirectly({
      technician: "youssef",
      day: -2,
      time: "14:00",
      durationMin: 120,
    })
    .carryOutVisit({
      outcome: "return_needed",
      workDone:
        "The starter contacts are worn. Cleaned them for now; the compressor needs a soft starter.",
    })
    .setTime(-1, "08:45")
    .sendQuote({
      lines: [
        createLine("Soft starter, 11 kW", 1, 38_500),
        createLabourLine(3),
      ],
    })
    .waitMinutes(50)
    .acceptQuoteByPhone()
    .addNote("The soft starter is on the shelf by the office door.")
    .bookDirectly({
      technician: "youssef",
      day: 2,
      time: "08:30",
      durationMin: 180,
    })
}
