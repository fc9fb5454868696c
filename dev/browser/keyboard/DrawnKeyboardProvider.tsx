import { useEffect, useState, type ReactNode } from "react"
import { KeyboardContext } from "react-native-keyboard-controller"
import type { Device } from "../device/device"
import { useObservable } from "../device/observable"
import { DrawnKeyboard } from "./DrawnKeyboard"
import { createKeyboardDriver } from "./keyboardDriver"
import { revealField } from "./revealField"
import { useFocusedField } from "./useFocusedField"

/** Sticky footers move within a few frames of a height change. */
const LAYOUT_FRAME_COUNT = 3

/** The heights of the iOS keyboard with its suggestion bar, on tall and on short phones. */
function getKeyboardHeight() {
  return innerHeight >= 700 ? 336 : 253
}

async function waitForLayout() {
  for (let frame = 0; frame < LAYOUT_FRAME_COUNT; frame++) {
    await new Promise(requestAnimationFrame)
  }
}

interface DrawnKeyboardProviderProps {
  device: Device
  children: ReactNode
}

/** The browser's `KeyboardProvider`: draws a keyboard while a text field has the focus. */
export function DrawnKeyboardProvider({
  device,
  children,
}: DrawnKeyboardProviderProps) {
  const [driver] = useState(createKeyboardDriver)
  const field = useFocusedField(useObservable(device.isKeyboardEnabled))
  const height = field ? getKeyboardHeight() : 0

  useEffect(() => driver.setHeight(height), [driver, height])

  useEffect(() => {
    if (!field) return
    let isFocused = true
    let removeInset: (() => void) | undefined
    void waitForLayout().then(() => {
      if (isFocused) removeInset = revealField(field, getKeyboardHeight())
    })
    return () => {
      isFocused = false
      removeInset?.()
    }
  }, [field])

  return (
    <KeyboardContext value={driver.context}>
      {children}
      {field && <DrawnKeyboard field={field} height={height} />}
    </KeyboardContext>
  )
}
