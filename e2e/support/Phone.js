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
}
