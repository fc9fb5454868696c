import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { useTheme } from "theme/ThemeProvider"
import type { Tone } from "theme/tones"

export function Spinner({ tone = "accent" }: { tone?: Tone }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return <ActivityIndicator aria-label={t("loading")} color={colors[tone]} />
}
