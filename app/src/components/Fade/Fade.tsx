import { useEffect, type ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { FADE } from "theme/motion"

interface FadeProps {
  isVisible?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Fades in on mount, and out when `isVisible` turns false. */
export function Fade({ isVisible = true, style, children }: FadeProps) {
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, FADE))
  }, [isVisible, opacity])

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
}
