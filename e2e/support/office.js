import { expect } from "@playwright/test"

/** Opens a request from its row, on the inbox or on Home. */
export async function openRequest(page, { title, number }) {
  await page.getByRole("button", { name: title }).click()
  await expect(page.getByRole("heading", { name: `#${number}` })).toBeVisible()
}

export async function chooseMenuAction(page, name) {
  await page.getByRole("button", { name: "More actions" }).click()
  await page.getByRole("dialog").getByRole("button", { name }).click()
}

/** Screens below the top one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true })
}
