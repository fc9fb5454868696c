import { screen, userEvent } from "@testing-library/react-native"
import { phone } from "../fakes/phone"
import { launchApp } from "../support/launchApp"

test("opens on phone sign-in", async () => {
  launchApp()

  expect(await screen.findByRole("button", { name: "Send code" })).toBeEnabled()
})

test("opens in the phone's language", async () => {
  phone.localeTags = ["it-IT"]

  launchApp()

  expect(await screen.findByText("Invia il codice")).toBeOnTheScreen()
})

describe("a failed start", () => {
  let consoleError
  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {})
  })
  afterEach(() => consoleError.mockRestore())

  test("sends nothing to a server URL that is not https", async () => {
    phone.serveRequest = jest.fn()

    launchApp({ serverUrl: "http://fusewell.test" })

    expect(await screen.findByText("Fusewell couldn't start")).toBeOnTheScreen()
    expect(phone.serveRequest).not.toHaveBeenCalled()
  })

  test("recovers on retry once the keychain is readable", async () => {
    phone.isKeychainLocked = true
    launchApp()
    const retryButton = await screen.findByRole("button", { name: "Try again" })
    phone.isKeychainLocked = false

    await userEvent.press(retryButton)

    expect(await screen.findByText("Send code")).toBeOnTheScreen()
  })
})
