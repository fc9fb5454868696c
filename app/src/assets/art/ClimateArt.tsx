import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function ClimateArt() {
  const { colors } = useTheme()
  return (
    <>
      <Rect width="160" height="100" fill={colors["area-climate"]} />
      <Circle cx="80" cy="62" r="46" fill={colors["art-blue"]} />
      <Rect x="34" y="20" width="92" height="33" rx="8" fill="#fff" />
      <Path
        d="M44 45h72"
        stroke="#2E2E2E"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M44 29h16"
        stroke="#D5D7DE"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="115" cy="29" r="2.5" fill="#CC0000" />
      <Path
        d="M58 61c0 9-4 13-9 19M73 61c0 10-1 16-4 25M87 61c0 10 1 16 4 25M102 61c0 9 4 13 9 19"
        fill="none"
        stroke="#3E9BD8"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  )
}
