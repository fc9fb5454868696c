import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useExternalApps } from "hooks/useExternalApps"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface MapsLinkProps {
  destination: string
  detail: string
}

export function MapsLink({ destination, detail }: MapsLinkProps) {
  const { t } = useTranslation("office")
  const { openMaps } = useExternalApps()

  return (
    <Touchable
      aria-label={[t("customer.openInMaps", { destination }), detail]
        .filter(Boolean)
        .join(". ")}
      onPress={() => openMaps(destination)}
      className="-my-1.5 min-h-11 flex-row items-center gap-3 py-1"
    >
      <Icon icon={MapPin} tone="secondary" />
      <View className="flex-1">
        <Text>{destination}</Text>
        {detail ? (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="compact" weight="semibold" tone="accent">
        {t("customer.maps")}
      </Text>
    </Touchable>
  )
}
