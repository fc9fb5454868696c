import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import X from "lucide-react-native/icons/x"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StatusBar, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ViewerButton } from "./components/ViewerButton"
import { ZoomablePhoto } from "./components/ZoomablePhoto"

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<"PhotoViewer">) {
  const { photoIds, initialIndex } = route.params
  const { t } = useTranslation(["requests", "common"])
  const { top, left, bottom } = useSafeAreaInsets()
  const [index, setIndex] = useState(initialIndex)
  const photoId = photoIds[index]
  const total = photoIds.length
  const position = index + 1
  const label = t("viewer.photo", { position, total })
  useAnnouncement(label)

  function moveIndex(indexOffset: number) {
    setIndex((previousIndex) => (previousIndex + indexOffset + total) % total)
  }

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <StatusBar barStyle="light-content" />
      {photoId ? (
        <ZoomablePhoto
          key={photoId}
          photoId={photoId}
          label={label}
          onSwipe={moveIndex}
        />
      ) : null}
      <View className="absolute p-2" style={{ top, left }}>
        <ViewerButton
          icon={X}
          label={t("common:actions.close")}
          onPress={navigation.goBack}
        />
      </View>
      {total > 1 && (
        <View
          className="absolute mb-4 flex-row items-center gap-3 self-center rounded-full bg-scrim/60"
          style={{ bottom }}
        >
          <ViewerButton
            icon={ChevronLeft}
            label={t("viewer.previous")}
            onPress={() => moveIndex(-1)}
          />
          <Text tone="on-scrim" weight="semibold">
            {t("viewer.position", { position, total })}
          </Text>
          <ViewerButton
            icon={ChevronRight}
            label={t("viewer.next")}
            onPress={() => moveIndex(1)}
          />
        </View>
      )}
    </View>
  )
}
