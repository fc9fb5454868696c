import { RequestScenario } from "../RequestScenario"
import type { Demo } from "../types"
import { createLabourLine, createLine } from "./quoteLines"

export function addRequestsAwaitingStaff(demo: Demo) {
  const { timeline, users } = demo

  new RequestScenario(demo)
    .setMinutesAgo(2)
    .submitRequest("bakery", {
      type: "intervention",
      area: "emergency_electrical",
      title: "Burning smell at panel",
      description:
        "There is a smell of hot plastic at the main panel, and the breaker for oven 2 will not stay on.",
      picture: "trippedSwitchboard",
    })
    .waitMinutes(1)
    .sendMessage(
      "bakery",
      "We have switched the ovens off. How soon can someone come?"
    )

  new RequestScenario(demo).setMinutesAgo(18).submitRequest("paolo", {
    type: "intervention",
    area: "boiler_plumbing",
    title: "No heating",
    isUrgent: true,
    description:
      "The boiler shows error F28 and the radiators are cold. We have a baby at home.",
    picture: "boiler",
    preferredWindows: [timeline.getWorkdayPeriod(1, "08:00", "12:00")],
  })

  new RequestScenario(demo)
    .setTime(-1, "16:40")
    .submitRequest("irene", {
      type: "quote",
      area: "climate",
      title: "Heat pump for two bedrooms",
      description:
        "Two rooms of about 14 m² each on the top floor. The outdoor unit could go on the balcony.",
    })
    .waitMinutes(25)
    .markSeen()
    .addNote(
      "The building has rules on outdoor units. Check them with the administrator before quoting."
    )

  new RequestScenario(demo)
    .setTime(-1, "09:05")
    .submitRequest("marta", {
      type: "intervention",
      area: "boiler_plumbing",
      title: "Water heater leaking",
      description:
        "The electric water heater drips from the bottom. It fills a bucket in about a day.",
      preferredWindows: [
        timeline.getWorkdayPeriod(1, "14:00", "18:00"),
        timeline.getWorkdayPeriod(2, "08:00", "12:00"),
      ],
    })
    .waitMinutes(12)
    .markSeen()
    .waitMinutes(40)
    .sendQuote({
      lines: [
        createLine("Electric water heater, 80 l", 1, 21_900),
        createLabourLine(2),
        createLine("Disposal of the old unit", 1, 2000),
      ],
      notes:
        "A tank that leaks from the bottom cannot be repaired, so this is for a new one.",
    })
    .setTime(-1, "19:20")
    .acceptQuote()

  new RequestScenario(demo)
    .setTime(-5, "10:30")
    .submitRequest("hotel", {
      type: "intervention",
      area: "climate",
      title: "Noisy fan coil in the breakfast room",
      description:
        "The unit by the window rattles at every speed, and guests have started to mention it.",
    })
    .waitMinutes(45)
    .offerSlots({ technician: "sara", day: 3, time: "08:30", durationMin: 90 })
    .waitMinutes(30)
    .bookFirstSlot()
    .setTime(-1, "17:45")
    .requestAnotherTime(
      "A tour group has breakfast that morning. Any afternoon is fine."
    )

  timeline.addStep(timeline.getMinutesAgo(41), async () => {
    const thread = await users.fatima.call("getSupportThread")
    await users.fatima.sendMessage(thread.id, {
      text: "Hello, do you offer a yearly maintenance plan for boilers?",
    })
  })
}
