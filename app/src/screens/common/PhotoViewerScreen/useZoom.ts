import { useState } from "react"
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler"
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { FADE } from "theme/motion"

const MAX_SCALE = 5
const STEP_SCALE = 2.5
const SWIPE_DISTANCE = 60

interface ZoomOptions {
  width: number
  height: number
  /** Called with 1 or -1 after a horizontal swipe on an unzoomed photo. */
  onSwipe: (indexOffset: number) => void
}

/** Pinch, double-tap and pan for content that fills a `width` × `height` frame. */
export function useZoom({ width, height, onSwipe }: ZoomOptions) {
  const [isZoomed, setIsZoomed] = useState(false)
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)
  const hasPinched = useSharedValue(false)

  /** Animates to the transform nearest to the given one that keeps the frame covered. */
  function animateTo(nextScale: number, x: number, y: number) {
    "worklet"
    const maxX = (width * (nextScale - 1)) / 2
    const maxY = (height * (nextScale - 1)) / 2
    scale.set(withTiming(nextScale, FADE))
    offsetX.set(withTiming(clamp(x, -maxX, maxX), FADE))
    offsetY.set(withTiming(clamp(y, -maxY, maxY), FADE))
    scheduleOnRN(setIsZoomed, nextScale > 1)
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet"
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
      const ratio = nextScale / scale.get()
      // Keeps the point under the fingers in place.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio))
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio))
      scale.set(nextScale)
      hasPinched.set(true)
    },
    onDeactivate: () => {
      "worklet"
      animateTo(scale.get(), offsetX.get(), offsetY.get())
    },
  })

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      "worklet"
      hasPinched.set(false)
    },
    onUpdate: ({ changeX, changeY }) => {
      "worklet"
      offsetX.set(offsetX.get() + changeX)
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY)
    },
    onDeactivate: ({ translationX }) => {
      "worklet"
      const isSwipe =
        scale.get() === 1 &&
        !hasPinched.get() &&
        Math.abs(translationX) > SWIPE_DISTANCE
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX))
      animateTo(scale.get(), offsetX.get(), offsetY.get())
    },
  })

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: ({ x, y }) => {
      "worklet"
      const nextScale = scale.get() > 1 ? 1 : STEP_SCALE
      animateTo(
        nextScale,
        (width / 2 - x) * (nextScale - 1),
        (height / 2 - y) * (nextScale - 1)
      )
    },
  })

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    })),
    isZoomed,
    toggleZoom: () => animateTo(isZoomed ? 1 : STEP_SCALE, 0, 0),
  }
}
