import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native"
import { Skeleton } from "components/Skeleton/Skeleton"
import { navigationRef } from "navigation/navigationRef"
import { isIos } from "../fakes/phone"
import { isOverlay } from "./renderFaults"

/** One frame mounts a screen's body, and the next what is below the fold. */
const DEFERRED_FRAME_COUNT = 2

export function openScreen(name, params) {
  const isTab = !navigationRef.getRootState().routeNames.includes(name)
  act(() => {
    if (isTab) navigationRef.navigate("Tabs", { screen: name })
    else navigationRef.navigate(name, params)
  })
}

/** An open sheet follows its screen in the tree, so the last match is the topmost. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false })
  await userEvent.press(controls.at(-1))
}

export function pressButton(name) {
  return pressControl("button", name)
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value)
  }
}

export function waitForText(text) {
  return waitFor(
    () => screen.queryAllByLabelText(text)[0] ?? screen.getAllByText(text)
  )
}

export async function waitUntilLoaded() {
  for (let index = 0; index < DEFERRED_FRAME_COUNT; index++) {
    await act(() => new Promise(requestAnimationFrame))
  }
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0)
  )
}

function listOverlays() {
  return screen.UNSAFE_root.findAll(isOverlay)
}

/** Waits until one sheet or dialog is open and has its data. */
export async function waitForOverlay() {
  await waitFor(() => expect(listOverlays().length).toBe(1))
  await waitUntilLoaded()
}

/** Uses Android's back button, or VoiceOver's escape gesture. */
export async function dismissOverlay() {
  const [overlay] = listOverlays()
  if (isIos) {
    const [content] = overlay.findAll(
      ({ props }) => props.onAccessibilityEscape
    )
    fireEvent(content, "accessibilityEscape")
  } else {
    fireEvent(overlay, "requestClose")
  }
  await waitFor(() => expect(listOverlays().length).toBe(0))
}
