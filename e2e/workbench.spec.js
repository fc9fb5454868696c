import { expect, test } from "./support/fixtures"

async function openWindow(openPage, width) {
  const page = await openPage({
    viewport: { width, height: 900 },
    locale: "en-GB",
    reducedMotion: "reduce",
  })
  await page.goto("/")
  return {
    page,
    panel: page.getByRole("complementary", { name: "Development panel" }),
    customerPhone: page.getByTitle("Customer phone").contentFrame(),
    staffPhone: page.getByTitle("Staff phone").contentFrame(),
  }
}

test("a window of phone width shows the app alone", async ({ openPage }) => {
  const { page, panel } = await openWindow(openPage, 390)

  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible()
  await expect(panel).toBeHidden()
})

test("the panel's network switch affects one phone only", async ({
  openPage,
}) => {
  const { panel, customerPhone, staffPhone } = await openWindow(openPage, 1440)

  await panel.getByRole("switch", { name: "Network" }).uncheck()

  await expect(
    customerPhone.getByRole("button", { name: "Send code" })
  ).toBeDisabled()
  await expect(
    staffPhone.getByRole("button", { name: "Send code" })
  ).toBeEnabled()
})

test("the panel lists the texts that the server sent", async ({
  openPage,
  server,
}) => {
  const { panel } = await openWindow(openPage, 1440)
  await panel.getByRole("button", { name: "Texts and mails" }).click()

  await server.anonymous.call("requestCode", {
    body: { phone: "+393931234567" },
  })

  await expect(panel.getByRole("article")).toContainText(server.texts[0].text)
})

test.describe("with the demo firm", () => {
  test.use({ hasDemoData: true })

  test("one click signs each phone in to its own account", async ({
    openPage,
  }) => {
    const { panel, customerPhone, staffPhone } = await openWindow(
      openPage,
      1440
    )

    await panel.getByRole("button", { name: "Anna Ferri" }).click()
    await panel.getByRole("button", { name: "Giulia Rinaldi" }).click()

    await expect(customerPhone.getByRole("tab", { name: "Home" })).toBeVisible()
    await expect(staffPhone.getByRole("tab", { name: "Inbox" })).toBeVisible()
  })
})
