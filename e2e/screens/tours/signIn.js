import { expect } from "@playwright/test"
import { findLatestCode } from "../../../dev/sentMessage"

const WRONG_CODE_LIMIT = 5

async function requestCode(app, { signIn }, phoneNumber) {
  await app.fillField(signIn.phone.label, phoneNumber)
  await app.pressButton(signIn.phone.sendCode)
  await app.phone.incomingText.getByRole("button").click()
}

export async function showFirstLaunch({ server, labels, openApp }) {
  const { common, signIn, profile, requests, booking } = labels
  const phoneNumber = "+393471234567"
  const app = await openApp({ hasKeyboard: true })
  await app.getControl("button", signIn.emergencyCall).waitFor()
  await app.captureState("sign-in", { isScrollable: true })
  await app.captureOverlay("sign-in-country", common.country.current)
  await app.fillField(signIn.phone.label, phoneNumber)
  await app.captureState("sign-in-keyboard")

  await requestCode(app, labels, phoneNumber)
  await app.fillField(signIn.code.label, "123")
  await app.captureState("code")
  await app.fillField(
    signIn.code.label,
    findLatestCode(server.texts, phoneNumber)
  )
  await app.revealText(signIn.setup.title)
  await app.captureState("profile-setup", { isScrollable: true })
  await app.pressButton(signIn.setup.save)
  await app.captureState("profile-setup-invalid")

  await app.fillField(profile.details.fullName, "Teresa Galli")
  await app.fillField(common.address.line, "Via Marsala 8")
  await app.fillField(common.address.city, "Bologna")
  await app.pressButton(signIn.setup.save)
  await app.revealText(requests.home.emptyHint)
  await app.captureState("home-empty")
  await app.openTab("Appointments")
  await app.captureState("appointments-empty")
  await app.selectOption(booking.list.past.label)
  await app.captureState("appointments-past-empty")
  await app.openTab("Chats")
  await app.captureState("chats-empty")

  await app.openTab("Profile")
  await app.pressButton(profile.addresses.title)
  await app.pressButton(/Via Marsala/)
  await app.pressButton(profile.addresses.delete)
  await app.captureState("address-delete")
  await app.pressButton(profile.addresses.delete)
  await app.revealText(profile.addresses.emptyTitle)
  await app.captureState("addresses-empty")
}

export async function showSignInFailures({ server, labels, openApp }) {
  const { signIn, errors } = labels
  const phoneNumber = "+393477654321"
  const app = await openApp()
  await app.getControl("button", signIn.emergencyCall).waitFor()
  await app.phone.setOnline(false)
  await app.revealText(signIn.offline)
  await app.captureState("sign-in-offline")
  await app.phone.setOnline(true)

  await requestCode(app, labels, phoneNumber)
  const wrongCode =
    findLatestCode(server.texts, phoneNumber) === "000000" ? "111111" : "000000"
  await app.fillField(signIn.code.label, wrongCode)
  await app.revealText(errors.wrong_code)
  await app.captureState("code-wrong")
  for (let attempt = 1; attempt < WRONG_CODE_LIMIT; attempt++) {
    await expect(app.getControl("textbox", signIn.code.label)).toBeEmpty()
    await app.fillField(signIn.code.label, wrongCode)
  }
  await app.revealText(signIn.lock.title)
  await app.captureState("code-locked")

  await app.page.goto(`${app.page.url()}&start-failure`)
  await app.revealText(errors.startFailed.title)
  await app.captureState("start-failed")
}
