import { Icon } from "components/Icon/Icon"
import { Touchable } from "components/Touchable/Touchable"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LocalPhoto } from "services/photos/localPhoto"
import { AttachedPhoto } from "./AttachedPhoto"

interface RemovablePhotoProps {
  photo: LocalPhoto
  /** From 1, for the accessible names. */
  number: number
  onRemove: () => void
}

export function RemovablePhoto({
  photo,
  number,
  onRemove,
}: RemovablePhotoProps) {
  const { t } = useTranslation("sync")
  return (
    <View className="self-start pr-1.5 pt-1.5">
      <AttachedPhoto
        photo={photo}
        label={t("photo.numbered", { number })}
        className="h-[68px] w-[68px] rounded-tile"
      />
      <Touchable
        aria-label={t("photo.remove", { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end"
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-primary">
          <Icon icon={X} tone="page" size={14} />
        </View>
      </Touchable>
    </View>
  )
}
