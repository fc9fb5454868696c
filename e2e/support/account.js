import { expect } from "@playwright/test"
import { findLatestCode } from "../../dev/sentMessage"

export function pressButton(scope, name) {
  return scope.getByRole("button", { name }).click()
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole("dialog"), name)
}

export function getField(scope, name) {
  return scope.getByRole("textbox", { name, exact: true })
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value)
  }
}

export async function requestCode(page, phoneNumber) {
  await getField(page, "Phone number").fill(phoneNumber)
  await pressButton(page, "Send code")
  await expect(getField(page, "Six-digit code")).toBeVisible()
}

export function enterCode(page, code) {
  return getField(page, "Six-digit code").fill(code)
}

/** Signs in through the screens. `phoneNumber` is E.164. */
export async function signInByPhone(page, server, phoneNumber) {
  await requestCode(page, phoneNumber)
  await enterCode(page, findLatestCode(server.texts, phoneNumber))
}

/** Opens the Profile tab, then each of `rowNames` in turn. */
export async function openProfile(page, ...rowNames) {
  await page.getByRole("tab", { name: "Profile" }).click()
  for (const name of rowNames) await pressButton(page, name)
}
