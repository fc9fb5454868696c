import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_HEADING_FONT_SCALE } from "theme/typography"

interface SheetHandleProps {
  title: string
  subtitle?: string
  onClose: () => void
  onHeightChange: (height: number) => void
}

export function SheetHandle({
  title,
  subtitle,
  onClose,
  onHeightChange,
}: SheetHandleProps) {
  const { t } = useTranslation()
  return (
    <View
      className="pb-1 pl-4 pr-1.5 pt-2"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View className="mb-1 mr-2.5 h-1 w-10 self-center rounded-full bg-border" />
      <View className="flex-row">
        <View className="flex-1 gap-0.5 py-2.5">
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="compact"
              tone="secondary"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={X}
          tone="secondary"
          size={20}
          label={t("actions.close")}
          onPress={onClose}
        />
      </View>
    </View>
  )
}
