import { formatPhone } from "@fusewell/contract"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useFirm } from "hooks/useFirm"
import { useTranslation } from "react-i18next"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

/** Plain text rather than a banner, since it shares the space above the keyboard. */
export function OfflineHint({ isEmergency }: { isEmergency: boolean }) {
  const { t } = useTranslation("newRequest")
  const firm = useFirm()
  const message =
    isEmergency && firm
      ? t("safety.offline", { phone: formatPhone(firm.emergencyPhone) })
      : t("sendsWhenOnline")
  useAnnouncement(message)

  return (
    <Text
      role="alert"
      variant="detail"
      weight="semibold"
      tone={isEmergency ? "accent" : "waiting"}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      className="text-center"
    >
      {message}
    </Text>
  )
}
