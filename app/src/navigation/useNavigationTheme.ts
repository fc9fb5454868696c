import { DefaultTheme, type Theme } from "@react-navigation/native"
import { useMemo } from "react"
import { useTheme } from "theme/ThemeProvider"

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme()
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.primary,
        border: colors.hairline,
        notification: colors["accent-solid"],
      },
    }),
    [scheme, colors]
  )
}
