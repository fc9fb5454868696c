import { createContext } from "react"
import type { TextInput } from "react-native"

/** Tells a scrolling container which input has focus, or null when none has. */
export const InputFocusContext = createContext<
  ((input: TextInput | null) => void) | null
>(null)
