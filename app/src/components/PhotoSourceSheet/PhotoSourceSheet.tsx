import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { PHOTO_SOURCES } from "hooks/usePhotoPicker"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { PhotoSource } from "services/ports/PhotoPicker"

const SOURCE_ICONS = { camera: Camera, photoLibrary: Images }

interface PhotoSourceSheetProps {
  isOpen: boolean
  onClose: () => void
  deniedSources: PhotoSource[]
  onChoose: (source: PhotoSource) => void
  children?: ReactNode
}

export function PhotoSourceSheet({
  deniedSources,
  onChoose,
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { t } = useTranslation("sync")
  return (
    <ActionSheet
      title={t("photo.add")}
      actions={PHOTO_SOURCES.map((source) => ({
        label: t(`photo.${source}`),
        icon: SOURCE_ICONS[source],
        disabled: deniedSources.includes(source),
        onPress: () => onChoose(source),
      }))}
      {...sheetProps}
    />
  )
}
