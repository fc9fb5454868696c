import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function CalendarArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-blue"]} />
      <Rect x="50" y="24" width="60" height="54" rx="7" fill="#fff" />
      <Path d="M50 39v-8a7 7 0 0 1 7-7h46a7 7 0 0 1 7 7v8z" fill="#CC0000" />
      <Path
        d="M65 19v10M95 19v10"
        stroke={colors["art-ink"]}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M61 51h4M78 51h4M95 51h4M61 65h4M78 65h4"
        stroke="#D5D7DE"
        strokeWidth="6"
        strokeLinecap="round"
      />
      <Circle cx="108" cy="73" r="14" fill="#1D5FC4" />
      <Path
        d="M108 65v8l5 4"
        fill="none"
        stroke="#fff"
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  )
}
