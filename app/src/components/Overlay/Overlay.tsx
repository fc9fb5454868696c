import { Fade } from "components/Fade/Fade"
import { ToastViewport } from "components/Toast/ToastViewport"
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useReducedMotion } from "react-native-reanimated"
import { FADE } from "theme/motion"
import { OverlayWindow } from "./OverlayWindow"
import { useIsShown } from "./useIsShown"

export interface OverlayControlProps {
  isOpen: boolean
  /** Called when the user dismisses it: the backdrop, a swipe or Android's back button. */
  onClose: () => void
}

interface OverlayProps extends OverlayControlProps {
  label: string
  /** While closing, the function of the last open render is called with `isOpen` false. */
  renderContent: (isOpen: boolean) => ReactNode
}

/** A modal layer over a backdrop, which stays mounted during its exit animation. */
export function Overlay({
  isOpen: isRequested,
  onClose,
  label,
  renderContent,
}: OverlayProps) {
  const isOpen = useIsShown(isRequested)
  const exitDurationMs = useReducedMotion() ? 0 : FADE.duration
  const [isMounted, setIsMounted] = useState(false)
  const lastOpenRenderRef = useRef(renderContent)

  useEffect(() => {
    if (isOpen) lastOpenRenderRef.current = renderContent
  })

  useLayoutEffect(() => {
    if (isOpen === isMounted) return
    Keyboard.dismiss()
    if (isOpen) return setIsMounted(true)
    const timer = setTimeout(() => setIsMounted(false), exitDurationMs)
    return () => clearTimeout(timer)
  }, [isOpen, isMounted, exitDurationMs])

  if (!isMounted) return null
  return (
    <OverlayWindow label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <View
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          aria-hidden={!isOpen}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={{ flex: 1, pointerEvents: isOpen ? "auto" : "none" }}
        >
          <Fade isVisible={isOpen} style={StyleSheet.absoluteFill}>
            <View
              className="flex-1 bg-scrim/50"
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose()}
            />
          </Fade>
          {isOpen ? renderContent(true) : lastOpenRenderRef.current(false)}
        </View>
        {isOpen && <ToastViewport />}
      </GestureHandlerRootView>
    </OverlayWindow>
  )
}
