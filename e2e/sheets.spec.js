import { getField, openProfile, pressButton } from "./support/account"
import { expect, test } from "./support/fixtures"

test("a sheet's footer stays above the keyboard on a small phone", async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone({
    user: owner,
    size: "small",
    hasKeyboard: true,
    reducedMotion: "no-preference",
  })
  const button = phone.page.getByRole("button", { name: "Add to the team" })
  await openProfile(phone.page, "Team", "Add a team member")
  await getField(phone.page, "Phone number").click()
  await expect(phone.keyboard).toBeInViewport({ ratio: 1 })

  await expect(async () => {
    const { y, height } = await button.boundingBox()
    expect(y + height).toBeLessThan((await phone.keyboard.boundingBox()).y)
  }).toPass()
  await expect(getField(phone.page, "Phone number")).toBeInViewport({
    ratio: 1,
  })
})

test("a sheet closes when it is dragged down", async ({
  customer,
  openPhone,
}) => {
  const { page } = await openPhone({
    user: customer,
    reducedMotion: "no-preference",
  })
  await openProfile(page, "Language")
  await page.getByRole("heading", { name: "Language" }).hover()
  await page.mouse.down()
  await page.mouse.move(100, page.viewportSize().height - 1, { steps: 10 })
  await page.mouse.up()
  await expect(page.getByRole("dialog")).toBeHidden()
})

test("a sheet dismissed by its backdrop keeps what was typed", async ({
  owner,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await openProfile(page, "Team", "Add a team member")
  await getField(page, "Full name").fill("Sara Monti")
  await page.mouse.click(100, 100)
  await expect(page.getByRole("dialog")).toBeHidden()

  await pressButton(page, "Add a team member")
  await expect(getField(page, "Full name")).toHaveValue("Sara Monti")
})
