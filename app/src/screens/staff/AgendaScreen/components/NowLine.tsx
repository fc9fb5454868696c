import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toClockTime } from "utils/wallTime"

export function NowLine({ nowMin }: { nowMin: number }) {
  const { t } = useTranslation("agenda")
  return (
    <View
      accessible
      role="img"
      aria-label={t("day.now", { time: toClockTime(nowMin) })}
      className="grow flex-row items-center"
    >
      <View className="h-2 w-2 rounded-full bg-accent-solid" />
      <View className="h-0.5 flex-1 bg-accent-solid" />
    </View>
  )
}
