import { expect } from "@playwright/test"

const IDLE_FRAME_COUNT = 4

/** Matches text that starts with `label`, with any value for each `{{placeholder}}`. */
function createPattern(label) {
  if (label instanceof RegExp) return label
  const parts = label
    .split(/{{\w+}}/)
    .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"))
  return new RegExp(`^${parts.join(".+")}`)
}

/** Runs in the page. Resolves once the DOM has not changed for `frameCount` frames. */
async function waitForIdleFrames(frameCount) {
  let remainingCount = frameCount
  const observer = new MutationObserver(() => (remainingCount = frameCount))
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  })
  await document.fonts.ready
  while (remainingCount-- > 0) await new Promise(requestAnimationFrame)
  observer.disconnect()
}

/** Operates the app by the labels of its locale files. */
export class AppDriver {
  #labels
  #onCapture

  constructor(phone, labels, onCapture) {
    this.phone = phone
    this.page = phone.page
    this.#labels = labels
    this.#onCapture = onCapture
  }

  /** An open sheet or dialog is last in the DOM, so the last match is the topmost. */
  getControl(role, label) {
    return this.page.getByRole(role, { name: createPattern(label) }).last()
  }

  waitForIdle() {
    return this.page.evaluate(waitForIdleFrames, IDLE_FRAME_COUNT)
  }

  async setColorScheme(colorScheme) {
    await this.page.emulateMedia({ colorScheme })
    await this.waitForIdle()
  }

  /** Waits for the text and scrolls it into view. */
  revealText(label) {
    return this.page
      .getByText(createPattern(label))
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoViewIfNeeded())
  }

  async pressControl(role, label) {
    await this.getControl(role, label).click()
    await this.waitForIdle()
  }

  pressButton(label) {
    return this.pressControl("button", label)
  }

  selectOption(label) {
    return this.pressControl("radio", label)
  }

  openTab(routeName) {
    return this.pressControl("tab", this.#labels.common.tabs[routeName])
  }

  goBack() {
    return this.pressButton(new RegExp(`^${this.#labels.common.actions.back}$`))
  }

  fillField(label, text) {
    return this.getControl("textbox", label).fill(text)
  }

  dismissKeyboard() {
    return this.page.evaluate(() => document.activeElement.blur())
  }

  /** Closes the topmost sheet or dialog, as Android's back button does. */
  async closeOverlay() {
    const overlay = await this.page.getByRole("dialog").elementHandle()
    await this.page.keyboard.press("Escape")
    await overlay.waitForElementState("hidden")
    await this.dismissKeyboard()
  }

  /** Fails matching API calls with `status` and `code`. */
  failRequests(urlPattern, status, code) {
    return this.page.route(urlPattern, (route) =>
      route.fulfill({ status, json: { code, message: code } })
    )
  }

  /**
   * Adds the current state to the catalogue. `isLoading` expects a skeleton, and
   * `isScrollable` also photographs what is below the viewport.
   */
  async captureState(name, { isLoading = false, isScrollable = false } = {}) {
    await this.waitForIdle()
    const indicator = this.page
      .getByRole("progressbar", { name: this.#labels.common.loading })
      .first()
    if (isLoading) await expect(indicator).toBeInViewport()
    else await expect(indicator).not.toBeInViewport()
    await this.waitForIdle()
    await this.#onCapture(this, name, { isScrollable })
  }

  /** Presses a button, and captures the whole of the screen that it opens. */
  async captureScreen(name, buttonLabel) {
    await this.pressButton(buttonLabel)
    await this.captureState(name, { isScrollable: true })
  }

  /** Presses a button, captures the sheet or dialog that it opens, and closes that. */
  async captureOverlay(name, buttonLabel) {
    await this.pressButton(buttonLabel)
    await this.page.getByRole("dialog").waitFor()
    await this.captureState(name)
    await this.closeOverlay()
  }
}
