import { LIMITS } from "@fusewell/contract"
import sharp from "sharp"
import { findLatestCode } from "../dev/sentMessage"
import { expect, test } from "./support/fixtures"

function callService(phone, service, method, ...parameters) {
  return phone.page.evaluate(
    (call) =>
      window.simulator.services[call.service][call.method](...call.parameters),
    { service, method, parameters }
  )
}

function downloadFirm(phone) {
  return callService(phone, "files", "downloadFile", {
    url: "/api/firm",
    headers: {},
    path: "test/firm.json",
  })
}

test("a sign-in code arrives as a text", async ({ openPhone, server }) => {
  const phone = await openPhone()

  await callService(phone, "authBackend", "requestCode", {
    phone: "+393931234567",
  })

  await expect(phone.incomingText).toContainText(
    findLatestCode(server.texts, "+393931234567")
  )
})

test("the network switch cuts HTTP and downloads, also after a restart", async ({
  openPhone,
}) => {
  const phone = await openPhone()

  await phone.setOnline(false)
  await phone.restartApp()

  await expect(callService(phone, "http", "get", "/firm")).rejects.toThrow(
    "Network Error"
  )
  await expect(downloadFirm(phone)).rejects.toThrow("Network Error")
})

test("the browser's offline state closes an open socket", async ({
  openPhone,
  customer,
}) => {
  const { page } = await openPhone()
  const socketState = await page.evaluateHandle(
    async (accessToken) => {
      const state = {}
      await new Promise((onFrame) =>
        window.simulator.services.chatSocket.connect(accessToken, {
          onFrame,
          onClose: (closeCode) => Object.assign(state, { closeCode }),
        })
      )
      return state
    },
    await customer.getAccessToken()
  )

  await page.context().setOffline(true)

  await expect.poll(() => socketState.jsonValue()).toEqual({ closeCode: 1006 })
})

test("a stored file opens after an offline restart", async ({
  openPhone,
  customer,
}) => {
  const phone = await openPhone({ user: customer })
  await phone.page.getByRole("tab", { name: "Home" }).waitFor()
  await downloadFirm(phone)

  await phone.setOnline(false)
  await phone.restartApp()

  expect(
    await callService(phone, "files", "getFileUri", "test/firm.json")
  ).toMatch(/^blob:/)
})

test("the photo picker fits a large, noisy picture into the limits", async ({
  openPhone,
}) => {
  const phone = await openPhone()
  const noise = { type: "gaussian", mean: 128, sigma: 120 }
  const buffer = await sharp({
    create: { width: 1700, height: 1700, channels: 3, noise },
  })
    .jpeg({ quality: 100 })
    .toBuffer()
  phone.page.on("filechooser", (fileChooser) =>
    fileChooser.setFiles({ name: "noise.jpg", mimeType: "image/jpeg", buffer })
  )

  const {
    photos: [photo],
  } = await callService(phone, "photoPicker", "pickPhotos", "photoLibrary", 1)

  const byteCount = await phone.page.evaluate(
    async (uri) => (await (await fetch(uri)).blob()).size,
    photo.uri
  )
  expect(photo.width).toBe(LIMITS.maxPhotoEdgePx)
  expect(byteCount).toBeLessThanOrEqual(LIMITS.maxPhotoBytes)
})

test("an undetermined permission prompts once", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { location: "undetermined" } })
  const firstResult = callService(phone, "location", "getCurrentLocation")

  await phone.answerPermissionPrompt("Deny")

  expect(await firstResult).toEqual({ kind: "denied" })
  expect(await callService(phone, "location", "getCurrentLocation")).toEqual({
    kind: "denied",
  })
})
