import type { RequestDetail } from "@fusewell/contract"
import { IconNote } from "components/IconNote/IconNote"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import { formatAddress } from "utils/address"

export function SiteNote({
  request: { address, lat },
}: {
  request: RequestDetail
}) {
  const { t } = useTranslation("requests")
  const lines = [
    address && formatAddress(address),
    address?.accessNotes,
    lat !== null && t("detail.withLocation"),
  ]
  return (
    <IconNote
      icon={MapPin}
      iconTone="secondary"
      title={address?.label ?? t("sharedLocation")}
      text={lines.filter(Boolean).join("\n")}
    />
  )
}
