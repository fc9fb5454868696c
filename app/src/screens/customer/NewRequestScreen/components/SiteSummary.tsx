import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useKeyboardHeight } from "hooks/useKeyboardHeight"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { formatAddress } from "utils/address"
import type { Site } from "../useSite"

interface SiteSummaryProps {
  site: Site
  onPress: () => void
}

/** Names the preselected address beside the send button, since its field may be off screen. */
export function SiteSummary({
  site: { savedAddress },
  onPress,
}: SiteSummaryProps) {
  const { t } = useTranslation(["newRequest", "common"])
  const isKeyboardOpen = useKeyboardHeight() > 0
  if (!savedAddress || isKeyboardOpen) return null
  const address = formatAddress(savedAddress)

  return (
    <Touchable
      aria-label={t("site.change", { address })}
      onPress={onPress}
      className="-mb-2 -mt-3 min-h-11 flex-row items-center gap-2"
    >
      <Icon icon={MapPin} tone="secondary" size={16} />
      <Text
        variant="compact"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="flex-1"
      >
        {address}
      </Text>
      <Text
        variant="compact"
        weight="semibold"
        tone="accent"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {t("common:actions.change")}
      </Text>
    </Touchable>
  )
}
