import { Banner } from "components/Banner/Banner"
import { useServices } from "hooks/useServices"
import { useTranslation } from "react-i18next"
import type { PhotoSource } from "services/ports/PhotoPicker"

export function PhotoAccessHint({
  deniedSources,
}: {
  deniedSources: PhotoSource[]
}) {
  const { t } = useTranslation(["sync", "common"])
  const { permissions } = useServices()
  if (deniedSources.length === 0) return null

  const denials = deniedSources.map((source) => t(`photo.denied.${source}`))
  return (
    <Banner
      tone="waiting"
      message={[...denials, t("photo.deniedHint")].join(" ")}
      action={{
        label: t("common:actions.openSettings"),
        onPress: () => void permissions.openSettings(),
      }}
    />
  )
}
