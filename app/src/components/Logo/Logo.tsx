import { MarkArt } from "assets/art/MarkArt"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg from "react-native-svg"

const SIZES = {
  regular: { markSize: 26, textVariant: "section" },
  large: { markSize: 32, textVariant: "hero" },
} as const

export function Logo({ size = "regular" }: { size?: keyof typeof SIZES }) {
  const { t } = useTranslation()
  const { markSize, textVariant } = SIZES[size]
  return (
    <View
      accessible
      role="img"
      aria-label={t("appName")}
      className="flex-row items-center gap-2"
    >
      <Svg width={markSize} height={markSize} viewBox="0 0 48 48">
        <MarkArt />
      </Svg>
      <Text
        variant={textVariant}
        weight="bold"
        allowFontScaling={false}
        className="lowercase"
      >
        {t("appName")}
      </Text>
    </View>
  )
}
