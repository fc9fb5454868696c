import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import Phone from "lucide-react-native/icons/phone"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const ADVICE_KEYS = ["switchOff", "keepAway", "getOut"] as const

export function SafetyAdvice() {
  const { t } = useTranslation(["newRequest", "common"])
  const { dialPhone } = useExternalApps()
  const firm = useFirm()

  return (
    <View className="gap-2 rounded-card bg-accent-tint p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldAlert} tone="accent" />
        <Text role="heading" variant="title" tone="accent" className="flex-1">
          {t("safety.title")}
        </Text>
      </View>
      <View role="list" className="gap-1">
        {ADVICE_KEYS.map((key, index) => (
          <View key={key} accessible role="listitem" className="flex-row gap-2">
            <Text
              variant="compact"
              weight="bold"
              tone="accent"
              className="min-w-5 text-center"
            >
              {index + 1}
            </Text>
            <Text variant="compact" className="flex-1">
              {t(`safety.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      {firm && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            icon={Phone}
            label={t("common:actions.callUs")}
            onPress={() => dialPhone(firm.emergencyPhone)}
            className="max-w-full grow"
          />
          <Button
            variant="outlined"
            label={t("safety.callPublic", {
              number: firm.publicEmergencyNumber,
            })}
            onPress={() => dialPhone(firm.publicEmergencyNumber)}
            className="max-w-full grow"
          />
        </View>
      )}
    </View>
  )
}
