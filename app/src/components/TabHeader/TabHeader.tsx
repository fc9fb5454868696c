import { Text } from "components/Text/Text"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface TabHeaderProps {
  title: string
  action?: ReactNode
}

export function TabHeader({ title, action }: TabHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4 py-1.5">
      <Text
        role="heading"
        variant="hero"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="shrink"
      >
        {title}
      </Text>
      {action}
    </View>
  )
}
