import { RequestScenario } from "../RequestScenario"
import type { Demo } from "../types"
import { createLabourLine, createLine } from "./quoteLines"

export function addClosedRequests(demo: Demo) {
  new RequestScenario(demo)
    .setTime(-18, "08:40")
    .submitRequest("anna", {
      type: "intervention",
      area: "electrical",
      title: "Power cuts when the oven is on",
      description:
        "The kitchen breaker trips a few minutes after I turn the oven on.",
      picture: "trippedSwitchboard",
    })
    .waitMinutes(10)
    .markSeen()
    .waitMinutes(35)
    .sendQuote({
      lines: [
        createLine("Residual-current breaker, 25 A", 1, 5800),
        createLabourLine(1.5),
      ],
    })
    .waitMinutes(70)
    .acceptQuote()
    .waitMinutes(15)
    .offerSlots({
      technician: "marco",
      day: -16,
      time: "09:00",
      durationMin: 90,
    })
    .waitMinutes(25)
    .bookFirstSlot()
    .carryOutVisit({
      workDone:
        "Replaced the kitchen breaker, tightened every terminal and tested the circuit under load.",
      parts: "1 residual-current breaker, 25 A",
      picture: "repairedSwitchboard",
    })
    .setTime(-16, "19:30")
    .sendMessage(
      "anna",
      "The oven has been on for an hour and all is well. Thank you!"
    )
    .setTime(-15, "08:10")
    .sendMessage(
      "marco",
      "Glad to hear it. Write to us here if it ever trips again."
    )
    .waitMinutes(20)
    .readMessages("anna")

  new RequestScenario(demo)
    .setTime(-12, "21:10")
    .submitRequest("hotel", {
      type: "intervention",
      area: "emergency_electrical",
      title: "No power on the second floor",
      description:
        "Twelve rooms and the corridor are dark. The emergency lights are on.",
    })
    .waitMinutes(2)
    .markSeen()
    .waitMinutes(3)
    .bookDirectly({
      technician: "youssef",
      day: -12,
      time: "21:45",
      durationMin: 60,
    })
    .carryOutVisit({
      workDone:
        "Isolated a shorted minibar in room 204 and restored the floor.",
      parts: "1 socket",
    })

  new RequestScenario(demo)
    .setTime(-10, "11:15")
    .submitRequest("giorgio", {
      type: "quote",
      area: "boiler_plumbing",
      title: "Replace the boiler",
      description:
        "Our boiler is 19 years old. What would a condensing one cost, fitted?",
      picture: "boiler",
    })
    .setTime(-9, "09:30")
    .sendQuote({
      amountCents: 265_000,
      notes:
        "A 24 kW condensing boiler, with a new flue liner and disposal of the old one.",
    })
    .setTime(-7, "18:40")
    .declineQuote("We have decided to wait until next year.")

  new RequestScenario(demo)
    .setTime(-7, "07:50")
    .submitRequest("fatima", {
      type: "intervention",
      area: "climate",
      title: "Air conditioner will not start",
      description:
        "Nothing happens when I press the button on the remote control.",
    })
    .waitMinutes(25)
    .markSeen()
    .sendMessage(
      "andrea",
      "Before we come out, could you try new batteries in the remote?"
    )
    .waitMinutes(30)
    .readMessages("fatima")
    .cancelRequest("It was the batteries. Thank you!")
}
