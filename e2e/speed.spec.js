import { sendQuote } from "../server/test/support/requests"
import { bookVisit } from "../server/test/support/scheduling"
import { pressButton } from "./support/account"
import { openTab } from "./support/booking"
import { openChat, typeAndSend } from "./support/chat"
import { getExactText, GREETING, test } from "./support/chatFixtures"
import { expect } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"
import { startRequest } from "./support/requestForm"
import {
  countTypingRenders,
  restartWithRenderCounter,
  stallRequests,
} from "./support/speed"

/** Restarts the app with every call unanswered, once it has stored an entry for each of `cacheKeys`. */
async function restartStalled(phone, cacheKeys) {
  await expect
    .poll(async () => Object.keys(await phone.readStorage()))
    .toEqual(
      expect.arrayContaining(
        cacheKeys.map((key) => expect.stringContaining(key))
      )
    )
  await stallRequests(phone.page)
  await phone.restartApp()
}

test.describe("with no reply from the server", () => {
  test("a cold start shows the cached Home", async ({
    serviceRequest,
    customer,
    openPhone,
  }) => {
    const phone = await openPhone({ user: customer })

    await restartStalled(phone, ['"status":"open"'])

    await expect(getExactText(phone.page, serviceRequest.title)).toBeVisible()
  })

  test("a request that Home listed opens", async ({
    serviceRequest,
    owner,
    customer,
    openPhone,
  }) => {
    await sendQuote(owner, serviceRequest)
    const phone = await openPhone({ user: customer })
    await restartStalled(phone, ["getRequest"])

    await openRequest(phone.page, serviceRequest)

    await expect(
      phone.page.getByRole("button", { name: "Accept" })
    ).toBeVisible()
  })

  test("the request form opens with the saved address", async ({
    customer,
    openPhone,
  }) => {
    const phone = await openPhone({ user: customer })
    await restartStalled(phone, ["listAddresses"])

    await startRequest(phone)

    await expect(
      getVisibleText(phone.page, customer.address.line).first()
    ).toBeVisible()
  })

  test("a customer's unvisited tabs open", async ({
    serviceRequest,
    owner,
    customer,
    openPhone,
  }) => {
    await bookVisit(owner, serviceRequest, "2027-03-02T09:00")
    const phone = await openPhone({ user: customer })
    await restartStalled(phone, ["listAppointments", "listThreads"])

    await openTab(phone.page, "Appointments")
    await expect(
      phone.page.getByRole("button", { name: "Change time" })
    ).toBeVisible()
    await openTab(phone.page, "Chats")
    await expect(getVisibleText(phone.page, GREETING)).toBeVisible()
  })

  test("a chat that was seen opens and takes a message", async ({ phone }) => {
    await restartStalled(phone, ["listThreads", "getThread", "listMessages"])

    await openChat(phone.page, GREETING)
    await typeAndSend(phone.page, "Still broken")

    await expect(getExactText(phone.page, GREETING)).toBeVisible()
    await expect(getExactText(phone.page, "Still broken")).toBeVisible()
  })

  test("staff filter by Needs us and open a request with its notes", async ({
    serviceRequest,
    owner,
    openPhone,
  }) => {
    const note = { text: "Ring twice" }
    await owner.call("addPrivateNote", { params: serviceRequest, body: note })
    const phone = await openPhone({ user: owner })
    await restartStalled(phone, [
      '"status":"needs_us"',
      "getRequest",
      "getOfficeDetail",
    ])

    await phone.page.getByRole("radio", { name: "Needs us" }).click()
    await pressButton(phone.page, serviceRequest.title)

    await expect(getExactText(phone.page, note.text)).toBeVisible()
  })
})

test("a tab is mounted, but hidden, before its first tap", async ({
  owner,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  const profileRow = page.getByText("Sign out", { exact: true })

  await expect(profileRow).toBeAttached()
  await expect(profileRow).toBeHidden()
})

test.describe("typing redraws no list", () => {
  async function expectNoListRender(field) {
    const { total, inLists } = await countTypingRenders(field, "breaker")
    expect(total).toBeGreaterThan(0)
    expect(inLists).toBe(0)
  }

  test("in the chat", async ({ phone }) => {
    await restartWithRenderCounter(phone)
    await openChat(phone.page, GREETING)
    await expect(getExactText(phone.page, GREETING)).toBeVisible()

    await expectNoListRender(
      phone.page.getByRole("textbox", { name: "Message" })
    )
  })

  test("in the inbox's search", async ({
    serviceRequest,
    owner,
    openPhone,
  }) => {
    const phone = await openPhone({ user: owner })
    await expect(getExactText(phone.page, serviceRequest.title)).toBeVisible()
    await restartWithRenderCounter(phone)
    await phone.page.waitForFunction(() => globalThis.renderCounts.inLists > 0)

    await expectNoListRender(phone.page.getByRole("searchbox"))
  })
})
