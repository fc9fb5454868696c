import { CUSTOMERS } from "../../../dev/demo/customers"
import { createPhotoFile } from "../../support/photos"

export async function showRequestForm({ labels, openApp }) {
  const { common, newRequest, requests, sync } = labels
  const app = await openApp({ user: CUSTOMERS.anna, hasKeyboard: true })
  await app.pressButton(common.area.climate)
  await app.captureState("new-request-empty")
  await app.pressButton(newRequest.send)
  await app.captureState("new-request-invalid")
  await app.dismissKeyboard()

  await app.pressControl("checkbox", newRequest.symptoms.notCooling.title)
  await app.pressButton(sync.photo.add)
  await app.captureState("new-request-photo-source")
  await app.phone.pickPhotos(
    app.getControl("button", sync.photo.photoLibrary),
    [await createPhotoFile()]
  )
  await app.getControl("button", sync.photo.remove).waitFor()
  await app.revealText(common.requestType.intervention)
  await app.captureState("new-request", { isScrollable: true })
  await app.pressControl("textbox", newRequest.description)
  await app.captureState("new-request-keyboard")
  await app.dismissKeyboard()

  await app.captureOverlay("new-request-area", newRequest.changeArea)
  await app.captureOverlay("new-request-address", newRequest.site.change)
  await app.captureOverlay("new-request-day", newRequest.windows.pickDay)
  await app.captureOverlay("new-request-discard", newRequest.draft.discard)
  await app.selectOption(common.requestType.quote)
  await app.captureState("new-quote")
  await app.goBack()
  await app.revealText(requests.home.draft)
  await app.captureState("home-draft")
}

export async function showRequestFormWithoutPermissions({ labels, openApp }) {
  const { common, newRequest } = labels
  const app = await openApp({
    user: CUSTOMERS.anna,
    permissions: {
      camera: "denied",
      photoLibrary: "denied",
      location: "denied",
    },
  })
  await app.pressButton(common.area.photovoltaic)
  await app.revealText(common.actions.openSettings)
  await app.captureState("new-request-photos-denied")
  await app.pressControl("switch", newRequest.site.useLocation)
  await app.revealText(newRequest.site.denied)
  await app.captureState("new-request-location-denied")
}

export async function showUnsentEmergency({ labels, openApp }) {
  const { common, newRequest, requests } = labels
  const app = await openApp({ user: CUSTOMERS.irene })
  await app.pressButton(common.area.emergency_electrical)
  await app.getControl("button", newRequest.site.change).waitFor()
  await app.captureState("new-emergency")
  await app.pressControl("checkbox", newRequest.symptoms.sparks.title)
  await app.phone.setOnline(false)
  await app.captureState("new-emergency-offline")

  await app.pressButton(newRequest.send)
  await app.revealText(requests.pending.subtitle)
  await app.captureState("request-pending", { isScrollable: true })
  await app.goBack()
  await app
    .getControl("button", newRequest.symptoms.sparks.title)
    .scrollIntoViewIfNeeded()
  await app.captureState("home-pending")

  await app.pressButton(newRequest.symptoms.sparks.title)
  await app.failRequests(/\/requests$/, 404, "address_not_found")
  await app.phone.setOnline(true)
  await app.revealText(requests.pending.refusedTitle)
  await app.captureState("request-failed")
}
