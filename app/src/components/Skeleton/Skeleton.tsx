import { clsx } from "clsx"
import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

const PULSE = { duration: 800 }

/** A pulsing placeholder, sized by `className`. */
export function Skeleton({
  className,
  isRound = false,
}: {
  className: string
  isRound?: boolean
}) {
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, PULSE), -1, true))
  }, [opacity])

  return (
    <View
      aria-hidden
      className={clsx(
        "overflow-hidden",
        isRound ? "rounded-full" : "rounded-tile",
        className
      )}
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-fill-strong" />
      </Animated.View>
    </View>
  )
}
