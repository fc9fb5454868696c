import type { LucideIcon } from "lucide-react-native"
import { memo } from "react"
import { View } from "react-native"
import type { ColorRole } from "theme/colors"
import { useTheme } from "theme/ThemeProvider"

interface IconProps {
  icon: LucideIcon
  tone?: ColorRole
  size?: number
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = "primary",
  size = 20,
}: IconProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={1.9} />
    </View>
  )
})
