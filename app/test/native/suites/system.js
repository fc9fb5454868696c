import { act, screen, waitFor } from "@testing-library/react-native"
import { colorScheme } from "nativewind"
import { navigationRef } from "navigation/navigationRef"
import { DeviceEventEmitter, processColor, StyleSheet } from "react-native"
import { getThemeColors } from "theme/colors"
import { CUSTOMERS } from "../../../../dev/demo/customers"
import { isIos, phone, setNetwork } from "../fakes/phone"
import {
  fillFields,
  openScreen,
  pressButton,
  pressControl,
} from "../support/actions"
import { launchApp, launchAppAs } from "../support/launchApp"
import { findRenderFaults } from "../support/renderFaults"
import { fetchRequest } from "../support/server"

/** Uses Android's back button, or the swipe that iOS cancels for a guarded screen. */
function goBackBySystem() {
  act(() => {
    if (!isIos) return DeviceEventEmitter.emit("hardwareBackPress")
    const [guardedScreen] = screen.UNSAFE_getAllByProps({
      preventNativeDismiss: true,
    })
    guardedScreen.props.onNativeDismissCancelled({
      nativeEvent: { dismissCount: 1 },
    })
  })
}

async function openQuotedRequest() {
  const { id } = await fetchRequest("Not cooling")
  await launchAppAs(CUSTOMERS.anna)
  openScreen("RequestDetail", { requestId: id })
}

describe("colour scheme", () => {
  afterEach(() => colorScheme.set("light"))

  test.each(["light", "dark"])("%s reaches an open sheet", async (scheme) => {
    launchApp()
    await pressButton(/Country code/)
    const title = await screen.findByText("Country code")

    act(() => colorScheme.set(scheme))

    expect(processColor(StyleSheet.flatten(title.props.style).color)).toBe(
      processColor(getThemeColors(scheme).primary)
    )
  })
})

test("going back by the system's gesture asks before it discards typed text", async () => {
  await launchAppAs(CUSTOMERS.anna)
  openScreen("EditAddress", {})
  await fillFields({ "Town or city": "Imola" })

  goBackBySystem()

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
  expect(navigationRef.getCurrentRoute().name).toBe("EditAddress")
})

test("a photo behind the bearer token is shown from a downloaded file", async () => {
  await openQuotedRequest()

  const [image] = await waitFor(() => screen.UNSAFE_getAllByType("Image"))

  expect([...phone.files.keys()].map((path) => `file://${path}`)).toContain(
    image.props.source.uri
  )
})

test("a quote's PDF reaches the share sheet", async () => {
  await openQuotedRequest()

  await pressButton("Save or share as PDF")

  await waitFor(() =>
    expect(phone.sharedFiles).toMatchObject([{ type: "application/pdf" }])
  )
})

test("a request sent offline goes out when the system reports a network", async () => {
  await launchAppAs(CUSTOMERS.paolo)
  openScreen("NewRequest", { area: "electrical" })
  await pressControl("checkbox", "Dead socket")
  await screen.findByRole("button", { name: /Change address/ })
  act(() => setNetwork({ isConnected: false }))
  await pressButton("Send request")
  await screen.findByText("Discard request")
  expect(findRenderFaults()).toEqual([])

  act(() => setNetwork({ isConnected: true }))

  expect(await screen.findByText(/^Request #/)).toBeOnTheScreen()
})
