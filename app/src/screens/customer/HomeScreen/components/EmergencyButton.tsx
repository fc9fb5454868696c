import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Siren from "lucide-react-native/icons/siren"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function EmergencyButton() {
  const { t } = useTranslation("requests")
  const navigation = useAppNavigation()
  return (
    <Touchable
      onPress={() =>
        navigation.navigate("NewRequest", { area: "emergency_electrical" })
      }
      className="min-h-[62px] flex-row items-center gap-3 rounded-card bg-accent-solid px-3.5 py-2.5"
    >
      <Icon icon={Siren} tone="on-accent" size={26} />
      <View className="flex-1">
        <Text variant="title" tone="on-accent">
          {t("home.emergency")}
        </Text>
        <Text variant="detail" tone="on-accent">
          {t("home.emergencyHint")}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="on-accent" />
    </Touchable>
  )
}
