import { OWNER } from "../../../dev/demo/staff"
import {
  createPhonedInRequest,
  createRequest,
  sendQuote,
} from "../../../server/test/support/requests"
import {
  createCustomer,
  createPhoneNumber,
  signIn,
} from "../../../server/test/support/users"
import { openRequest } from "../support/inbox"

export async function showExpiredQuote({ server, labels, openApp }) {
  const owner = await signIn(server, OWNER.phone)
  const customer = await createCustomer(server)
  const request = await createRequest(customer, { title: "Garden lights" })
  await sendQuote(owner, request, {
    amountCents: 48_000,
    validUntil: "2027-03-04",
  })
  server.clock.setTime("2027-03-05T09:00:00Z")

  const app = await openApp({ user: customer })
  await app.pressButton(request.title)
  // It appears once the server's poll has found the quote expired.
  await app.revealText(labels.booking.card.waiting.newQuote)
  await app.captureState("request-expired-quote")
}

export async function showLiveBanner({ server, labels, openApp }) {
  const owner = await signIn(server, OWNER.phone)
  const customer = await createCustomer(server)
  const request = await createRequest(customer, { title: "Doorbell" })
  const app = await openApp({ user: customer })
  // The ack of a message proves that the socket is open.
  await app.openTab("Chats")
  await app.pressButton(labels.chat.list.newChat)
  await app.fillField(labels.chat.composer.message, "Any news?")
  await app.pressButton(labels.chat.composer.send)
  await app.revealText(labels.chat.state.sent)

  await sendQuote(owner, request)
  await app.getControl("button", labels.common.actions.dismiss).waitFor()
  await app.captureState("live-banner")
}

export async function showUndeliveredNotice({ server, labels, openApp }) {
  const owner = await signIn(server, OWNER.phone)
  const request = await createPhonedInRequest(owner, createPhoneNumber(), {
    title: "Cellar pump",
  })
  await sendQuote(owner, request)
  await server.db.query(
    `UPDATE notices SET failure_count = 1, failed_channel = 'sms', first_failed_at = created_at,
       due_at = created_at + interval '1 hour'
     WHERE request_id = $1`,
    [request.id]
  )

  const app = await openApp({ user: OWNER })
  await openRequest(app, labels, request.title)
  await app.revealText(labels.office.undelivered.sms)
  await app.captureState("staff-request-undelivered")
}
