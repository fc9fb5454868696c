import { useNavigation } from "@react-navigation/native"
import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface HeaderProps {
  title: string
  subtitle?: string
  /** One `IconButton`. */
  action?: ReactNode
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void
}

export function Header({ title, subtitle, action, onBack }: HeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="min-h-14 flex-row items-center border-b border-hairline bg-page px-1">
      <IconButton
        icon={ChevronLeft}
        size={26}
        label={t("actions.back")}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1 px-1 py-1">
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="detail"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  )
}
