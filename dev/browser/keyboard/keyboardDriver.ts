import { Animated } from "react-native"
import type {
  KeyboardAnimationContext,
  NativeEvent,
} from "react-native-keyboard-controller"
import { makeMutable } from "react-native-reanimated"

const EVENT_NAMES = [
  "onKeyboardMoveStart",
  "onKeyboardMove",
  "onKeyboardMoveEnd",
]

/** What Reanimated's `useEvent` returns in a browser, where no native view dispatches to it. */
interface KeyboardHandler {
  workletEventHandler: {
    listeners: Record<string, (event: { nativeEvent: NativeEvent }) => void>
  }
}

/** Takes the place of react-native-keyboard-controller's native view. */
export function createKeyboardDriver() {
  const handlers = new Set<KeyboardHandler>()
  const animated = {
    progress: new Animated.Value(0),
    height: new Animated.Value(0),
  }
  const reanimated = { progress: makeMutable(0), height: makeMutable(0) }

  const context: KeyboardAnimationContext = {
    enabled: true,
    animated,
    reanimated,
    layout: makeMutable<KeyboardAnimationContext["layout"]["value"]>(null),
    selection:
      makeMutable<KeyboardAnimationContext["selection"]["value"]>(null),
    update: () => Promise.resolve(),
    setEnabled() {},
    setInputHandlers: () => () => {},
    setKeyboardHandlers(processedHandler) {
      const handler = processedHandler as unknown as KeyboardHandler
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
  }

  function setHeight(height: number) {
    const progress = height > 0 ? 1 : 0
    // The library reports the height as an upward translation.
    animated.height.setValue(-height)
    animated.progress.setValue(progress)
    reanimated.height.set(-height)
    reanimated.progress.set(progress)

    const nativeEvent = { height, progress, duration: 0, target: -1 }
    for (const eventName of EVENT_NAMES) {
      for (const { workletEventHandler } of handlers) {
        workletEventHandler.listeners[eventName]?.({ nativeEvent })
      }
    }
  }

  return { context, setHeight }
}
