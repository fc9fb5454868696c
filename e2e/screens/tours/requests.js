import { CUSTOMERS } from "../../../dev/demo/customers"

export async function showOpenRequests({ labels, openApp }) {
  const { requests, quotes, booking } = labels
  const app = await openApp({ user: CUSTOMERS.anna })
  await app.getControl("button", "Not cooling").waitFor()
  await app.captureState("home", { isScrollable: true })

  await app.captureScreen("request-quoted", "Not cooling")
  await app.captureOverlay("request-decline-quote", quotes.decline.action)
  await app.captureOverlay("request-cancel", requests.cancel.action)
  await app.captureScreen("photo-viewer", requests.problem.openPhoto)
  await app.pressButton(labels.common.actions.close)
  await app.phone.setOnline(false)
  await app.revealText(labels.sync.stale.offline)
  await app.captureState("request-offline")
  await app.goBack()
  await app.captureState("home-offline")
  await app.phone.setOnline(true)

  await app.captureScreen("request-scheduled", "Yearly boiler service")
  await app.captureOverlay("request-change-time", booking.otherTimes.open)
  await app.captureOverlay("request-cancel-visit", booking.cancel.open)
}

export async function showRequestHistory({ labels, openApp }) {
  const { requests, booking } = labels
  const app = await openApp({ user: CUSTOMERS.anna })
  await app.captureScreen("history", requests.closed.title)
  await app.captureScreen("request-completed", "Power cuts")
  await app.captureScreen("work-report", booking.card.report)

  const otherApp = await openApp({ user: CUSTOMERS.giorgio })
  await otherApp.pressButton(requests.closed.title)
  await otherApp.pressButton("Replace the boiler")
  await otherApp.captureState("request-declined")
}

export async function showUnusualRequests({ openApp }) {
  const cases = [
    ["request-long-quote", CUSTOMERS.elena, "6 kW roof installation"],
    ["request-extra-work", CUSTOMERS.workshop, "Compressor trips"],
    ["request-emergency", CUSTOMERS.bakery, "Burning smell"],
  ]
  for (const [name, user, title] of cases) {
    const app = await openApp({ user })
    await app.captureScreen(name, title)
  }
}
