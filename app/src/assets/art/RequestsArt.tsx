import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function RequestsArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-yellow"]} />
      <Rect x="55" y="20" width="50" height="64" rx="7" fill="#fff" />
      <Rect x="69" y="15" width="22" height="11" rx="4" fill="#2E2E2E" />
      <Path
        d="M65 40h30M65 51h30M65 62h16"
        stroke="#D5D7DE"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Circle cx="104" cy="72" r="14" fill="#CC0000" />
      <Path d="M106 63 98 74h5l-1 7 8-11h-5z" fill="#fff" />
      <Path
        d="M28 26l-6-4M25 38h-7M135 30l6-4"
        stroke="#F0A000"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </>
  )
}
