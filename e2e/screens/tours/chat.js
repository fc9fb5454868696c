import { CUSTOMERS } from "../../../dev/demo/customers"
import { OWNER } from "../../../dev/demo/staff"
import { createPhotoFile } from "../../support/photos"

export async function showCustomerChat({ labels, openApp }) {
  const { chat, sync } = labels
  const app = await openApp({ user: CUSTOMERS.anna, hasKeyboard: true })
  await app.openTab("Chats")
  await app.captureState("chats")
  await app.pressButton(chat.list.newChat)
  await app.captureState("chat-empty")
  await app.goBack()
  await app.pressButton("Not cooling")
  await app.captureState("chat")

  await app.phone.setOnline(false)
  await app.pressButton(sync.photo.add)
  await app.phone.pickPhotos(
    app.getControl("button", sync.photo.photoLibrary),
    [await createPhotoFile()]
  )
  await app.getControl("button", sync.photo.remove).waitFor()
  await app.fillField(
    chat.composer.message,
    "Does that include the outdoor unit?"
  )
  await app.captureState("chat-keyboard")
  await app.pressButton(chat.composer.send)
  await app.dismissKeyboard()
  await app.revealText(sync.outbox.waiting)
  await app.captureState("chat-pending")

  await app.failRequests(/\/photos$/, 400, "invalid_photo")
  await app.phone.setOnline(true)
  await app.revealText(sync.outbox.failed)
  await app.captureState("chat-failed")
}

export async function showStaffChat({ labels, openApp }) {
  const app = await openApp({ user: OWNER })
  await app.openTab("Chats")
  await app.captureState("staff-chats")
  await app.selectOption(labels.chat.list.awaiting)
  await app.pressButton(CUSTOMERS.fatima.fullName)
  await app.captureState("staff-chat")
}
