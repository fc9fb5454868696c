import { Picture } from "components/Picture/Picture"
import { useEffect } from "react"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated"
import { useSafeAreaFrame } from "react-native-safe-area-context"
import { FADE } from "theme/motion"

const ENTRANCE_SPRING = { duration: 400, dampingRatio: 0.55 }
const SCREEN_HEIGHT_RATIO = 0.15

/** Springs in once the screen's transition has ended. */
export function SuccessMark() {
  const { height } = useSafeAreaFrame()
  const progress = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    transform: [
      { scale: progress.get() },
      { rotate: `${(progress.get() - 1) * 30}deg` },
    ],
  }))

  useEffect(() => {
    progress.set(withDelay(FADE.duration, withSpring(1, ENTRANCE_SPRING)))
  }, [progress])

  return (
    <Animated.View style={style}>
      <Picture name="success" height={height * SCREEN_HEIGHT_RATIO} />
    </Animated.View>
  )
}
