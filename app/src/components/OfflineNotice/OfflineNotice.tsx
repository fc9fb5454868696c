import { Banner } from "components/Banner/Banner"
import { useIsOnline } from "hooks/useIsOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

interface OfflineNoticeProps {
  message?: string
  className?: string
}

/** Explains, while offline, why an action that needs the server is disabled. */
export function OfflineNotice({ message, className }: OfflineNoticeProps) {
  const { t } = useTranslation("sync")
  if (useIsOnline()) return null
  return (
    <Banner
      tone="waiting"
      icon={WifiOff}
      message={message ?? t("needsConnection")}
      className={className}
    />
  )
}
