import { fireEvent, render, screen } from "@testing-library/react-native"
import { ErrorBoundary } from "components/ErrorBoundary/ErrorBoundary"
import { UiProviders } from "components/UiProviders/UiProviders"
import { Text } from "react-native"

function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {})
  const Screen = jest.fn(() => {
    throw new Error("render failed")
  })
  render(
    <UiProviders language="en">
      <ErrorBoundary>
        <Screen />
      </ErrorBoundary>
    </UiProviders>
  )
  return Screen
}

test("a render error shows the crash screen", async () => {
  renderFailingScreen()

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen()
})

test("Try again renders the app anew", async () => {
  const Screen = renderFailingScreen()
  Screen.mockImplementation(() => <Text>Home</Text>)

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }))

  expect(screen.getByText("Home")).toBeOnTheScreen()
})
