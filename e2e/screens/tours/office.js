import { OWNER } from "../../../dev/demo/staff"
import { openRequest, searchInbox } from "../support/inbox"

export async function showInbox({ labels, openApp }) {
  const { common, office, sync } = labels
  const app = await openApp({ user: OWNER })
  await app.revealText("Burning smell")
  await app.captureState("inbox")
  await app.captureOverlay("inbox-areas", office.inbox.filterByArea)
  await searchInbox(app, labels, "Zoppi")
  await app.revealText(office.inbox.noMatch)
  await app.captureState("inbox-no-match")

  // A route that its handler never resolves stays pending.
  await app.page.route(/q=Ferri/, () => {})
  await searchInbox(app, labels, "Ferri")
  await app.captureState("inbox-loading", { isLoading: true })
  await app.failRequests(/q=Conti/, 500, "internal_error")
  await searchInbox(app, labels, "Conti")
  await app.revealText(common.errorState.failed)
  await app.captureState("inbox-error")

  await app.phone.setOnline(false)
  await app.pressButton(common.actions.clear)
  await app.revealText(sync.stale.offline)
  await app.captureState("inbox-offline")
}

export async function showPhonedInRequest({ labels, openApp }) {
  const { common, office, newRequest } = labels
  const app = await openApp({ user: OWNER })
  await app.captureScreen("phoned-in", office.inbox.addPhonedIn)
  await app.fillField(office.phonedIn.phone, "333 123 4567")
  await app.revealText(office.phonedIn.knownCustomer)
  await app.captureState("phoned-in-known-caller")

  await app.fillField(office.phonedIn.phone, "335 765 4321")
  await app.revealText(office.phonedIn.newCustomer)
  await app.fillField(office.phonedIn.fullName, "Teresa Galli")
  await app.fillField(common.address.line, "Via Marsala 8")
  await app.fillField(common.address.city, "Imola")
  await app.fillField(newRequest.title, "No hot water")
  await app.fillField(newRequest.description, "The boiler shows an error.")
  await app.captureOverlay("phoned-in-confirm", office.phonedIn.create)
}

export async function showQuoteForm({ labels, openApp }) {
  const { quote } = labels.office
  const app = await openApp({ user: OWNER, hasKeyboard: true })
  await openRequest(app, labels, "Heat pump")
  await app.pressButton(quote.kinds.first)
  await app.fillField(quote.amount, "1850")
  await app.captureState("send-quote")
  await app.fillField(quote.amount, "1.234")
  await app.pressButton(quote.kinds.first)
  await app.dismissKeyboard()
  await app.captureState("send-quote-ambiguous")
  await app.captureOverlay("send-quote-validity", quote.validUntil)
  await app.goBack()
  await app.goBack()

  await openRequest(app, labels, "Not cooling")
  await app.captureScreen("send-quote-lines", quote.kinds.revision)
  await app.pressButton(quote.line.add)
  await app.fillField(quote.line.description, "Lab")
  await app.revealText("Labour, per hour")
  await app.captureState("send-quote-suggestions")
  await app.dismissKeyboard()
  await app.captureState("send-quote-line")
}

export async function showRequestLoading({ labels, openApp }) {
  const requestUrl = /\/requests\/[\da-f-]{36}$/
  const app = await openApp({ user: OWNER })
  await app.page.route(requestUrl, () => {})
  await openRequest(app, labels, "Replace the boiler")
  await app.captureState("staff-request-loading", { isLoading: true })
  await app.goBack()
  await app.page.route(requestUrl, (route) => route.abort())
  await openRequest(app, labels, "Power cuts")
  await app.revealText(labels.common.errorState.offline)
  await app.captureState("staff-request-no-connection")
}

export async function showSlotOffer({ labels, openApp }) {
  const { office, agenda } = labels
  const app = await openApp({ user: OWNER })
  await openRequest(app, labels, "Water heater leaking")
  await app.captureOverlay("book-directly", agenda.book.title)
  await app.pressButton(office.request.offerSlots)
  await app.captureState("offer-slots")
  await app.captureScreen("offer-slots-picker", agenda.suggestions.pickAnother)
}

export async function showStaffRequests({ labels, openApp }) {
  const { common, office } = labels
  const app = await openApp({ user: OWNER })
  await openRequest(app, labels, "Not cooling")
  await app.captureState("staff-request-quoted", { isScrollable: true })
  await app.captureOverlay("staff-accept-by-phone", office.acceptByPhone.action)
  await app.captureOverlay("staff-note", office.notes.add)
  await app.pressButton(common.actions.more)
  await app.captureState("staff-request-menu")
  await app.captureOverlay("staff-cancel-request", office.cancel.action)
  await app.pressButton(common.actions.more)
  await app.captureOverlay("staff-erase-customer", office.erase.action)

  const cases = [
    ["staff-request-urgent", "No heating"],
    ["staff-request-offered", "Flickering lights"],
    ["staff-request-time-change", "Noisy fan coil"],
    ["staff-request-in-progress", "Compressor trips"],
  ]
  for (const [name, title] of cases) {
    await app.goBack()
    await openRequest(app, labels, title)
    await app.captureState(name)
  }
  await app.pressButton(common.actions.more)
  await app.captureOverlay("staff-complete-request", office.complete.action)
}
