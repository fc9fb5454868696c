import type { Photo } from "@fusewell/contract"
import { RemotePhoto } from "components/RemotePhoto/RemotePhoto"
import { Touchable } from "components/Touchable/Touchable"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation("requests")
  const navigation = useAppNavigation()
  const photoIds = photos.map(({ id }) => id)
  if (photoIds.length === 0) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t("problem.openPhoto", {
            position: index + 1,
            total: photoIds.length,
          })}
          onPress={() =>
            navigation.navigate("PhotoViewer", {
              photoIds,
              initialIndex: index,
            })
          }
        >
          <RemotePhoto
            photoId={photoId}
            className="h-[58px] w-[58px] rounded-tile"
          />
        </Touchable>
      ))}
    </View>
  )
}
