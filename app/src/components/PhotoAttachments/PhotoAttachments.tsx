import { LIMITS } from "@fusewell/contract"
import { clsx } from "clsx"
import { RemovablePhoto } from "components/AttachedPhoto/RemovablePhoto"
import { Icon } from "components/Icon/Icon"
import { PhotoAccessHint } from "components/PhotoSourceSheet/PhotoAccessHint"
import { PhotoSourceSheet } from "components/PhotoSourceSheet/PhotoSourceSheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useAppSelector } from "hooks/useAppStore"
import { useDisclosure } from "hooks/useDisclosure"
import { PHOTO_SOURCES, usePhotoPicker } from "hooks/usePhotoPicker"
import Camera from "lucide-react-native/icons/camera"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LocalPhoto } from "services/photos/localPhoto"
import type { PhotoSource } from "services/ports/PhotoPicker"

interface PhotoAttachmentsProps {
  photos: LocalPhoto[]
  onChange: (photos: LocalPhoto[]) => void
}

/** A form's photo field. Keep `photos` in the draft, and hand them to the outbox. */
export function PhotoAttachments({ photos, onChange }: PhotoAttachmentsProps) {
  const { t } = useTranslation("sync")
  const sheet = useDisclosure()
  const { pickPhotos, removePhoto, deniedSources } = usePhotoPicker()
  const isDisabled = deniedSources.length === PHOTO_SOURCES.length
  const remainingCount = LIMITS.maxPhotos - photos.length
  const hasFailedUpload = useAppSelector(({ uploads }) =>
    photos.some(({ id }) => uploads[id]?.status === "failed")
  )
  useAnnouncement(hasFailedUpload ? t("photo.uploadFailed") : null)

  async function addPhotos(source: PhotoSource): Promise<void> {
    const newPhotos = await pickPhotos(source, remainingCount)
    if (newPhotos.length > 0) onChange([...photos, ...newPhotos])
  }

  function detachPhoto(photo: LocalPhoto): void {
    onChange(photos.filter(({ id }) => id !== photo.id))
    void removePhoto(photo)
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-0.5">
        {photos.map((photo, index) => (
          <RemovablePhoto
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => detachPhoto(photo)}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t("photo.add")}
            disabled={isDisabled}
            onPress={sheet.open}
            className={clsx(
              "mt-1.5 h-[68px] w-[68px] items-center justify-center rounded-tile border border-dashed",
              isDisabled ? "border-border" : "border-accent"
            )}
          >
            <Icon
              icon={Camera}
              tone={isDisabled ? "border" : "accent"}
              size={22}
            />
          </Touchable>
        )}
      </View>
      {hasFailedUpload && (
        <Text variant="detail" tone="secondary">
          {t("photo.uploadFailed")}
        </Text>
      )}
      <PhotoAccessHint deniedSources={deniedSources} />
      <PhotoSourceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        deniedSources={deniedSources}
        onChoose={addPhotos}
      />
    </View>
  )
}
