import { Icon } from "components/Icon/Icon"
import {
  PhotoFrame,
  type PhotoFrameProps,
} from "components/RemotePhoto/PhotoFrame"
import { useAppSelector } from "hooks/useAppStore"
import { useEngine } from "hooks/useEngine"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LocalPhoto } from "services/photos/localPhoto"

interface AttachedPhotoProps extends Omit<PhotoFrameProps, "children"> {
  photo: LocalPhoto
}

/** A photo that is not sent yet, with the progress or failure of its upload. */
export function AttachedPhoto({ photo, ...frameProps }: AttachedPhotoProps) {
  const { t } = useTranslation("sync")
  const { attachments } = useEngine()
  const upload = useAppSelector((state) => state.uploads[photo.id])
  const [uri, setUri] = useState<string | null>()

  useEffect(() => {
    void attachments.getPhotoUri(photo.id).then(setUri)
  }, [attachments, photo.id])

  const percent = Math.round((upload?.progress ?? 0) * 100)
  return (
    <PhotoFrame uri={uri} {...frameProps}>
      {upload?.status === "uploading" && (
        <View className="absolute inset-0 justify-center bg-scrim/40 px-2.5">
          <View
            accessible
            role="progressbar"
            aria-label={t("photo.uploading")}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1 overflow-hidden rounded-full bg-on-scrim/40"
          >
            <View
              className="h-1 bg-on-scrim"
              style={{ width: `${percent}%` }}
            />
          </View>
        </View>
      )}
      {upload?.status === "failed" && (
        <View className="rounded-full bg-scrim/60 p-1.5">
          <Icon icon={CloudOff} tone="on-scrim" size={16} />
        </View>
      )}
    </PhotoFrame>
  )
}
