import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatAddress } from "utils/address"
import type { Site } from "../useSite"

interface AddressRowProps {
  site: Site
  onChooseAddress: () => void
}

export function AddressRow({ site, onChooseAddress }: AddressRowProps) {
  const { t } = useTranslation("newRequest")
  const { addresses = [], savedAddress, isNewAddress, hasCoordinates } = site
  const hasChoices = addresses.length > 0 || isNewAddress

  function describeAddress(): { title: string; detail?: string } {
    if (savedAddress) {
      return {
        title: savedAddress.label,
        detail: formatAddress(savedAddress),
      }
    }
    if (isNewAddress) return { title: t("site.new"), detail: t("site.newHint") }
    if (hasCoordinates) {
      return { title: t("site.add"), detail: t("site.optionalHint") }
    }
    return { title: t(hasChoices ? "site.choose" : "site.add") }
  }

  const { title, detail } = describeAddress()
  return (
    <Touchable
      accessibilityHint={t("site.choose")}
      onPress={hasChoices ? onChooseAddress : site.startNewAddress}
      className="min-h-14 flex-row items-center gap-2.5 py-2.5"
    >
      <Icon icon={MapPin} tone="accent" />
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        {detail ? (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} tone="accent" size={18} />
    </Touchable>
  )
}
