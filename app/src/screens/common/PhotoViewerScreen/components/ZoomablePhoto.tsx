import { Fade } from "components/Fade/Fade"
import { PhotoFrame } from "components/RemotePhoto/PhotoFrame"
import { Spinner } from "components/Spinner/Spinner"
import { useRemotePhoto } from "hooks/useRemotePhoto"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import ZoomOut from "lucide-react-native/icons/zoom-out"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context"
import { useZoom } from "../useZoom"
import { ViewerButton } from "./ViewerButton"

interface ZoomablePhotoProps {
  photoId: string
  label: string
  onSwipe: (indexOffset: number) => void
}

export function ZoomablePhoto({ photoId, label, onSwipe }: ZoomablePhotoProps) {
  const { t } = useTranslation("requests")
  const { width, height } = useSafeAreaFrame()
  const { top, right } = useSafeAreaInsets()
  const uri = useRemotePhoto(photoId, "full")
  const { gesture, zoomStyle, isZoomed, toggleZoom } = useZoom({
    width,
    height,
    onSwipe,
  })

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Fade style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
              <PhotoFrame
                uri={uri}
                label={label}
                resizeMode="contain"
                className="flex-1"
              >
                {uri === undefined && <Spinner tone="on-scrim" />}
              </PhotoFrame>
            </Animated.View>
          </Fade>
        </View>
      </GestureDetector>
      <View className="absolute p-2" style={{ top, right }}>
        <ViewerButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? "viewer.zoomOut" : "viewer.zoomIn")}
          onPress={toggleZoom}
        />
      </View>
    </>
  )
}
