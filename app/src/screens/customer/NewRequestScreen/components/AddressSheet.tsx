import { OptionRow } from "components/OptionRow/OptionRow"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatAddress } from "utils/address"
import type { Site } from "../useSite"

export function AddressSheet({
  site,
  isOpen,
  onClose,
}: OverlayControlProps & { site: Site }) {
  const { t } = useTranslation("newRequest")

  function selectAddress(addressId: string | null) {
    site.selectAddress(addressId)
    onClose()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("site.choose")}>
      <View role="radiogroup" aria-label={t("site.label")}>
        {site.addresses?.map((address) => (
          <OptionRow
            key={address.id}
            icon={MapPin}
            label={address.label}
            description={formatAddress(address)}
            isSelected={address.id === site.addressId}
            onPress={() => selectAddress(address.id)}
          />
        ))}
        {site.hasCoordinates && (
          <OptionRow
            icon={LocateFixed}
            label={t("site.locationOnly")}
            isSelected={site.addressId === null && !site.isNewAddress}
            onPress={() => selectAddress(null)}
          />
        )}
        <OptionRow
          icon={Plus}
          label={t("site.new")}
          isSelected={site.isNewAddress}
          hasDivider={false}
          onPress={() => {
            site.startNewAddress()
            onClose()
          }}
        />
      </View>
    </Sheet>
  )
}
