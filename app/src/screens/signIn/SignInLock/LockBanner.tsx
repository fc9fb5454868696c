import { Banner } from "components/Banner/Banner"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

export function LockBanner({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation("signIn")
  const { formatCountdown } = useFormat()
  return (
    <Banner
      tone="accent"
      icon={Lock}
      title={t("lock.title")}
      message={t("lock.message")}
    >
      <Text role="timer" variant="compact" weight="semibold" tone="accent">
        {t("lock.countdown", { countdown: formatCountdown(remainingSeconds) })}
      </Text>
    </Banner>
  )
}
