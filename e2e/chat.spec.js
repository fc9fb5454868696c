import { REQUEST_FIELDS, sendQuote } from "../server/test/support/requests"
import { pressDialogButton } from "./support/account"
import { openChat, typeAndSend } from "./support/chat"
import { getExactText, GREETING, test } from "./support/chatFixtures"
import { expect } from "./support/fixtures"
import { createPhotoFile } from "./support/photos"

const OFFLINE_TEXT = "No signal down here"
const PENDING_LABEL = "Pending · sends when you're online"

function createLines(count) {
  return Array.from({ length: count }, (_, index) => `Line ${index + 1}`)
}

async function sendOffline(phone, text) {
  await phone.setOnline(false)
  await typeAndSend(phone.page, text)
}

async function attachPhoto(phone) {
  await phone.page.getByRole("button", { name: "Add a photo" }).click()
  await phone.pickPhotos(
    phone.page.getByRole("button", { name: "Choose from your photos" }),
    [await createPhotoFile()]
  )
  await expect(
    phone.page.getByRole("button", { name: "Remove photo" })
  ).toBeVisible()
}

test("acceptance check 9: an offline message is pending, then sent exactly once", async ({
  phone,
  listMessages,
}) => {
  const { page } = phone
  await sendOffline(phone, OFFLINE_TEXT)
  await expect(getExactText(page, PENDING_LABEL)).toBeVisible()

  await phone.setOnline(true)

  await expect(getExactText(page, "Sent")).toBeVisible()
  await expect(getExactText(page, OFFLINE_TEXT)).toHaveCount(1)
  expect(await listMessages()).toMatchObject([
    { text: OFFLINE_TEXT },
    { text: GREETING },
  ])
})

test("a pending message survives a restart while offline", async ({
  phone,
  listMessages,
}) => {
  const { page } = phone
  await sendOffline(phone, OFFLINE_TEXT)

  await phone.setAppState("background")
  await phone.restartApp()
  await openChat(page, OFFLINE_TEXT)
  await expect(getExactText(page, GREETING)).toBeVisible()
  await expect(getExactText(page, PENDING_LABEL)).toBeVisible()
  await phone.setOnline(true)

  await expect(getExactText(page, "Sent")).toBeVisible()
  await expect(getExactText(page, OFFLINE_TEXT)).toHaveCount(1)
  expect(await listMessages()).toHaveLength(2)
})

test("staff find the waiting thread, and both sides see replies and receipts live", async ({
  phone,
  technician,
  openPhone,
}) => {
  await typeAndSend(phone.page, "The oven trips it")
  await expect(getExactText(phone.page, "Sent")).toBeVisible()
  const { page: staffPage } = await openPhone({ user: technician })
  await staffPage.getByRole("tab", { name: "Chats" }).click()
  await staffPage.getByRole("radio", { name: "Needs an answer 1" }).click()

  await staffPage
    .getByRole("button", { name: /Anna Ferri.*The oven trips it/ })
    .click()
  await expect(getExactText(phone.page, "Read")).toBeVisible()
  await typeAndSend(staffPage, "Leave the oven off for now")

  await expect(phone.page.getByText(/^Marco · \d\d:\d\d$/)).toBeVisible()
  await expect(
    getExactText(phone.page, "Leave the oven off for now")
  ).toBeVisible()
  await staffPage.getByRole("button", { name: "Back" }).click()
  await expect(staffPage.getByText("All answered")).toBeVisible()
})

test("the unread count on the tab clears once the chat is read", async ({
  serviceRequest: _request,
  customer,
  openPhone,
}) => {
  const { page } = await openPhone({ user: customer })
  const chatsTab = page.getByRole("tab", { name: "Chats" })
  await expect(chatsTab).toContainText("1")

  await openChat(page, GREETING)
  await expect(getExactText(page, GREETING)).toBeVisible()
  await page.getByRole("button", { name: "Back" }).click()

  await expect(chatsTab).not.toContainText("1")
})

test("a draft with a photo survives a restart and is sent", async ({
  phone,
  listMessages,
}) => {
  const { page } = phone
  await page.getByRole("textbox", { name: "Message" }).fill("Here it is")
  await attachPhoto(phone)

  await phone.restartApp()
  await openChat(page, GREETING)
  await page.getByRole("button", { name: "Send message" }).click()

  await expect(page.getByRole("button", { name: "Open photo" })).toBeVisible()
  const [message] = await listMessages()
  expect(message).toMatchObject({
    text: "Here it is",
    photoId: expect.any(String),
  })
})

test("a refused message says why and can be discarded", async ({ phone }) => {
  const { page } = phone
  await phone.setOnline(false)
  await attachPhoto(phone)
  await typeAndSend(page, "Look at this")
  await page.evaluate(() =>
    caches.delete(window.simulator.device.fileCacheName)
  )

  await phone.setOnline(true)

  await expect(page.getByRole("alert")).toHaveText(
    /^Not sent\. We couldn't read/
  )
  await page.getByRole("button", { name: "Discard" }).click()
  await pressDialogButton(page, "Discard")
  await expect(getExactText(page, "Look at this")).toHaveCount(0)
})

test("a message over the limit names the limit and cannot be sent", async ({
  phone: { page },
}) => {
  await page.getByRole("textbox", { name: "Message" }).fill("a".repeat(2001))

  await expect(page.getByRole("alert")).toHaveText(
    "Use at most 2000 characters."
  )
  await expect(
    page.getByRole("button", { name: "Send message" })
  ).toBeDisabled()
})

test("links and phone numbers open their apps, and markup stays text", async ({
  phone,
  sendReplies,
}) => {
  const text =
    "See https://example.com/manual, <b>or</b> call 051 123 4567 & ask"
  await sendReplies([text])

  await phone.page.getByRole("link", { name: "example.com" }).click()
  await phone.page.getByRole("link", { name: "051 123 4567" }).click()

  await expect(getExactText(phone.page, text)).toBeVisible()
  expect(await phone.readAppLaunches()).toEqual([
    { app: "Browser", target: "https://example.com/manual" },
    { app: "Phone", target: "+390511234567" },
  ])
})

test("a quote appears between the messages and as the pinned step", async ({
  phone: { page },
  owner,
  serviceRequest,
}) => {
  await sendQuote(owner, serviceRequest)

  await expect(page.getByText(/^Quote sent · €250\.00 · \d/)).toBeVisible()
  await page
    .getByRole("button", { name: "View request: Quoted · €250.00" })
    .click()
  await expect(page.getByText(REQUEST_FIELDS.description)).toBeVisible()
})

test("Ask for changes starts a message that the customer completes", async ({
  owner,
  customer,
  serviceRequest,
  openPhone,
  listMessages,
}) => {
  await sendQuote(owner, serviceRequest)
  const { page } = await openPhone({ user: customer })
  await page.getByRole("button", { name: REQUEST_FIELDS.title }).click()
  await page.getByRole("button", { name: "Ask for changes" }).click()
  await expect(page.getByRole("textbox", { name: "Message" })).toBeFocused()

  await page.keyboard.type("a cheaper part")
  await page.getByRole("button", { name: "Send message" }).click()

  await expect(getExactText(page, "Sent")).toBeVisible()
  const [{ text }] = await listMessages()
  expect(text).toMatch(/€250\.00.*a cheaper part$/)
})

test("the composer and the last message stay above the keyboard", async ({
  serviceRequest: _request,
  customer,
  openPhone,
}) => {
  const phone = await openPhone({
    user: customer,
    size: "small",
    hasKeyboard: true,
  })
  const { page } = phone
  await openChat(page, GREETING)

  await page.getByRole("textbox", { name: "Message" }).click()

  await expect(async () => {
    const keyboard = await phone.keyboard.boundingBox()
    const input = await page.getByRole("textbox").boundingBox()
    const message = await getExactText(page, GREETING).boundingBox()
    expect(input.y + input.height).toBeLessThanOrEqual(keyboard.y)
    expect(message.y + message.height).toBeLessThanOrEqual(input.y)
  }).toPass({ timeout: 20_000 })
})

test("a long thread loads older pages on scroll and jumps back to the latest", async ({
  sendReplies,
  customer,
  openPhone,
}) => {
  await sendReplies(createLines(250))
  const { page } = await openPhone({ user: customer })
  await openChat(page, "Line 250")
  await getExactText(page, "Line 250").hover()

  await expect(async () => {
    await page.mouse.wheel(0, -1000)
    expect(await getExactText(page, GREETING).count()).toBe(1)
  }).toPass({ intervals: [100], timeout: 60_000 })

  expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(60)
  await page.getByRole("button", { name: "Jump to latest" }).click()
  await expect(getExactText(page, "Line 250")).toBeInViewport()
})

test("the composer keeps the focus while replies scroll the thread", async ({
  phone: { page },
  sendReplies,
}) => {
  const input = page.getByRole("textbox", { name: "Message" })
  await input.fill("Half a sentence")

  await sendReplies(createLines(30))

  await expect(getExactText(page, "Line 30")).toBeInViewport()
  await expect(input).toBeFocused()
})

test("a reply does not move a thread that is scrolled up", async ({
  phone: { page },
  sendReplies,
  listMessages,
}) => {
  await sendReplies(createLines(30))
  await getExactText(page, "Line 30").hover()
  const jumpButton = page.getByRole("button", { name: "Jump to latest" })
  await expect(async () => {
    await page.mouse.wheel(0, -400)
    await expect(jumpButton).toBeVisible({ timeout: 2000 })
  }).toPass({ timeout: 60_000 })

  await sendReplies(["One more thing"])

  await expect.poll(async () => (await listMessages())[0].state).toBe("read")
  await expect(jumpButton).toBeVisible()
})
