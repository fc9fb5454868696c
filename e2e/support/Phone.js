import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import AxeBuilder from "@axe-core/playwright"

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, "../out")
const MAX_CAPTURE_COUNT = 15

/** One simulated phone: `page` is the app, and the methods work the device around it. */
export class Phone {
  constructor(page) {
    this.page = page
    this.keyboard = page.getByTestId("keyboard")
    this.permissionPrompt = page.getByRole("alertdialog", {
      name: "would like to access",
    })
    this.incomingText = page.getByRole("complementary", { name: "Messages" })
  }

  #readValue(name) {
    return this.page.evaluate((key) => window.simulator.device[key].get(), name)
  }

  #writeValue(name, value) {
    return this.page.evaluate(
      (entry) => window.simulator.device[entry.name].set(entry.value),
      { name, value }
    )
  }

  #callDevice(method, ...parameters) {
    return this.page.evaluate(
      (call) => window.simulator.device[call.method](...call.parameters),
      { method, parameters }
    )
  }

  async waitForLaunch() {
    await this.page.waitForFunction(() => "simulator" in window)
  }

  /** A cold start: storage, files, keychain, calendar and switches persist. */
  async restartApp() {
    await this.page.reload()
    await this.waitForLaunch()
  }

  /** `state` is "background" or "active". */
  setAppState(state) {
    return this.page.evaluate(
      (value) => window.simulator.setAppState(value),
      state
    )
  }

  async reopenApp() {
    await this.setAppState("background")
    await this.setAppState("active")
  }

  setOnline(isOnline) {
    return this.#writeValue("isNetworkEnabled", isOnline)
  }

  setKeyboardEnabled(isEnabled) {
    return this.#writeValue("isKeyboardEnabled", isEnabled)
  }

  /** `coordinates` is `{ lat, lng }`, or null for no position fix. */
  setCoordinates(coordinates) {
    return this.#writeValue("coordinates", coordinates)
  }

  /** Changes a permission as the settings app would, then returns to the app. */
  async setPermission(name, status) {
    await this.#callDevice("setPermission", name, status)
    await this.reopenApp()
  }

  /** `answer` is "Allow" or "Deny". */
  answerPermissionPrompt(answer) {
    return this.permissionPrompt.getByRole("button", { name: answer }).click()
  }

  /** Clicks `control`, which opens the camera or the library, and picks `files`. */
  async pickPhotos(control, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      control.click(),
    ])
    await fileChooser.setFiles(files)
  }

  readCalendarEvents() {
    return this.#readValue("events")
  }

  writeCalendarEvents(events) {
    return this.#writeValue("events", events)
  }

  removeCalendar(calendarId) {
    return this.#callDevice("removeCalendar", calendarId)
  }

  readNotifications() {
    return this.#readValue("notifications")
  }

  openNotification(notificationId) {
    return this.#callDevice("openNotification", notificationId)
  }

  readTokens() {
    return this.#readValue("tokens")
  }

  /** Resolves with the app's key-value storage as an object. */
  readStorage() {
    return this.page.evaluate(() => {
      const { storage } = window.simulator.device
      return Object.fromEntries(
        storage.listKeys().map((key) => [key, storage.getItem(key)])
      )
    })
  }

  listFilePaths() {
    return this.page.evaluate(async () => {
      const cache = await caches.open(window.simulator.device.fileCacheName)
      const requests = await cache.keys()
      return requests.map(({ url }) => new URL(url).pathname.slice(1))
    })
  }

  /** Resolves with each `{ app, target }` opened so far. `app` is "Phone", "Maps" or "Browser". */
  readAppLaunches() {
    return this.page.evaluate(() => window.simulator.systemUi.appLaunches)
  }

  /** Resolves with axe's serious and critical findings on the current screen. */
  async findAccessibilityViolations() {
    await this.waitForStillScreen()
    const { violations } = await new AxeBuilder({ page: this.page })
      .exclude(".system-ui")
      .analyze()
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))
  }

  /** Resolves with a PNG of the screen once two captures in a row are equal. */
  async waitForStillScreen() {
    await this.page.evaluate(() => document.fonts.ready.then(() => {}))
    let image = await this.page.screenshot({ animations: "disabled" })
    // A spinner never settles, so the number of captures is bounded.
    for (let attempt = 0; attempt < MAX_CAPTURE_COUNT; attempt++) {
      const previousImage = image
      image = await this.page.screenshot({ animations: "disabled" })
      if (image.equals(previousImage)) break
    }
    return image
  }

  /** Writes `e2e/out/<name>.png`. */
  async saveScreenshot(name) {
    const file = path.join(SCREENSHOT_DIRECTORY, `${name}.png`)
    await mkdir(path.dirname(file), { recursive: true })
    await writeFile(file, await this.waitForStillScreen())
  }
}
