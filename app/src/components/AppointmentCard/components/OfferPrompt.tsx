import type { Slot } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface OfferPromptProps {
  firstSlot: Slot
  slotCount: number
}

export function OfferPrompt({ firstSlot, slotCount }: OfferPromptProps) {
  const { t } = useTranslation("booking")
  const navigation = useAppNavigation()
  const { formatDayTime } = useFormat()
  const { requestId, start } = firstSlot
  return (
    <View className="gap-0.5">
      <Text variant="section">{t("card.offer", { count: slotCount })}</Text>
      <Text variant="compact" tone="secondary">
        {slotCount === 1
          ? formatDayTime(start)
          : t("card.earliest", {
              time: formatDayTime(start, { isInline: true }),
            })}
      </Text>
      <Button
        label={t("card.choose")}
        onPress={() => navigation.navigate("BookAppointment", { requestId })}
        className="mt-2.5"
      />
    </View>
  )
}
