import { CUSTOMERS } from "../../dev/demo/customers"
import { OWNER } from "../../dev/demo/staff"
import { test } from "./support/fixtures"
import { openRequest } from "./support/inbox"
import { PIXEL_RATIO, saveStrip } from "./support/saveStrip"

async function showCustomerSide({ labels, openApp }) {
  const { common, newRequest, requests, booking } = labels
  const app = await openApp({ user: CUSTOMERS.anna, pixelRatio: PIXEL_RATIO })
  await app.revealText("Not cooling")
  await app.captureState("home")
  await app.captureScreen("quote", "Not cooling")
  await app.pressButton(requests.detail.chat)
  await app
    .getControl("button", labels.chat.openPhoto)
    .locator("img")
    .waitFor({ state: "attached" })
  await app.captureState("chat")
  await app.goBack()
  await app.goBack()
  await app.pressButton(common.area.boiler_plumbing)
  await app.pressControl("checkbox", newRequest.symptoms.noHotWater.title)
  await app.captureState("form")

  const otherApp = await openApp({
    user: CUSTOMERS.nicolo,
    pixelRatio: PIXEL_RATIO,
  })
  await otherApp.pressButton("Flickering lights")
  await otherApp.pressButton(booking.card.choose)
  await otherApp.selectOption(/14:00/)
  await otherApp.captureState("booking")
}

async function showStaffSide({ labels, openApp }) {
  const { office } = labels
  const app = await openApp({ user: OWNER, pixelRatio: PIXEL_RATIO })
  await app.revealText("Burning smell")
  await app.captureState("inbox")
  await app.pressButton("Not cooling")
  await app.captureScreen("quote", office.quote.kinds.revision)
  await app.goBack()
  await app.goBack()

  await app.openTab("Agenda")
  await app.captureState("agenda")
  await app.captureScreen("visit", /11:00 –.*Marco/)
  await app.goBack()

  await app.openTab("Inbox")
  await openRequest(app, labels, "Water heater leaking")
  await app.captureOverlay("offer", office.request.offerSlots)
}

const STRIPS = [
  {
    name: "customer",
    tour: showCustomerSide,
    stateNames: ["home", "form", "quote", "booking", "chat"],
  },
  {
    name: "staff",
    tour: showStaffSide,
    stateNames: ["inbox", "quote", "offer", "agenda", "visit"],
  },
]

for (const { name, tour, stateNames } of STRIPS) {
  test(`docs/images/${name}.png`, async ({ runTour }) => {
    const screenshots = {}
    await runTour(tour, async (app, stateName) => {
      screenshots[stateName] = await app.page.screenshot()
    })
    await saveStrip(
      name,
      stateNames.map((stateName) => screenshots[stateName])
    )
  })
}
