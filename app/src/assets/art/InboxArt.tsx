import { Circle, Path } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function InboxArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-green"]} />
      <Path d="M60 38h40l12 20H48z" fill="#A9C9C0" />
      <Path
        d="M48 57h19l4 8h18l4-8h19v15a7 7 0 0 1-7 7H55a7 7 0 0 1-7-7z"
        fill="#fff"
      />
      <Path
        d="M73 72h14"
        stroke="#2E2E2E"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="80" cy="34" r="15" fill="#CC0000" />
      <Path
        d="m73 34 5 5 9-10"
        fill="none"
        stroke="#fff"
        strokeWidth="3.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  )
}
