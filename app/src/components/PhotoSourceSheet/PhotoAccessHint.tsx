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
  const [firstSource] = deniedSources
  if (!firstSource) return null

  const denial = t(
    `photo.denied.${deniedSources.length > 1 ? "both" : firstSource}`
  )
  return (
    <Banner
      tone="waiting"
      message={`${denial} ${t("photo.deniedHint")}`}
      action={{
        label: t("common:actions.openSettings"),
        onPress: () => void permissions.openSettings(),
      }}
    />
  )
}
