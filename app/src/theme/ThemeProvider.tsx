import { createContext, useContext, type PropsWithChildren } from "react"
import { StatusBar, useColorScheme } from "react-native"
import { getThemeColors, type ColorScheme, type ThemeColors } from "./colors"

interface Theme {
  scheme: ColorScheme
  colors: ThemeColors
}

const LIGHT_THEME: Theme = { scheme: "light", colors: getThemeColors("light") }
const DARK_THEME: Theme = { scheme: "dark", colors: getThemeColors("dark") }

const ThemeContext = createContext(LIGHT_THEME)

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === "dark"
  return (
    <ThemeContext.Provider value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </ThemeContext.Provider>
  )
}

/** Returns colour values for props that take no class name, such as SVG fills. */
export function useTheme(): Theme {
  return useContext(ThemeContext)
}
