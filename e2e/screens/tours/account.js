import { CUSTOMERS } from "../../../dev/demo/customers"
import { signIn } from "../../../server/test/support/users"

export async function showProfile({ server, labels, openApp }) {
  const { common, profile, reminders } = labels
  await signIn(server, CUSTOMERS.anna.phone)
  const app = await openApp({ user: CUSTOMERS.anna, hasKeyboard: true })
  await app.openTab("Profile")
  await app.captureState("profile", { isScrollable: true })
  await app.captureOverlay("profile-language", profile.language.label)
  await app.captureOverlay("profile-sign-out", profile.signOut.label)

  await app.captureScreen("addresses", profile.addresses.title)
  await app.captureScreen("address", /Via Saragozza/)
  await app.fillField(common.address.city, "Imola")
  await app.pressButton(common.actions.back)
  await app.captureState("address-discard")
  await app.pressButton(common.actions.discard)
  await app.goBack()

  await app.captureScreen("privacy", profile.privacy.title)
  await app.captureOverlay("privacy-calendar", reminders.picker.title)
  await app.captureOverlay("privacy-sign-out", profile.sessions.signOutDevice)
  await app.captureOverlay("privacy-data", profile.privacy.whatWeKeep)
  await app.captureScreen("delete-account", profile.deletion.title)
  await app.fillField(profile.deletion.confirmLabel, "DELETE")
  await app.captureState("delete-account-keyboard")
}

export async function showProfileDetails({ labels, openApp }) {
  const { common, profile } = labels
  const app = await openApp({ user: CUSTOMERS.luca, hasKeyboard: true })
  await app.openTab("Profile")
  await app.captureScreen("profile-details", profile.details.title)
  await app.fillField(profile.details.email, "luca.greco@example.com")
  await app.pressButton(common.actions.save)
  await app.revealText(profile.email.instructions)
  await app.pressButton("Swipe away")
  await app.captureState("profile-email-code")
  await app.closeOverlay()
  await app.captureState("profile-email-unconfirmed")
}
