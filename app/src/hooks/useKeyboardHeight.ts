import { useState } from "react"
import { useKeyboardHandler } from "react-native-keyboard-controller"
import { scheduleOnRN } from "react-native-worklets"

/** Returns the height that the keyboard has or is animating to. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0)
  useKeyboardHandler(
    {
      onStart: (event) => {
        "worklet"
        scheduleOnRN(setHeight, event.height)
      },
    },
    []
  )
  return height
}
