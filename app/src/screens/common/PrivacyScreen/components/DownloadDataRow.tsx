import { MenuRow } from "components/MenuRow/MenuRow"
import { useShareDocument } from "hooks/useShareDocument"
import Download from "lucide-react-native/icons/download"
import { useTranslation } from "react-i18next"

export function DownloadDataRow() {
  const { t } = useTranslation("profile")
  const { shareDocument, isSharing } = useShareDocument("exportMyData")
  return (
    <MenuRow
      icon={Download}
      label={t("privacy.download")}
      isBusy={isSharing}
      onPress={() => shareDocument({}, t("privacy.downloadFileName"))}
    />
  )
}
