import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function EmergencyElectricalArt() {
  const { colors } = useTheme()
  return (
    <>
      <Rect width="160" height="100" fill={colors["area-emergency"]} />
      <Circle cx="82" cy="50" r="42" fill={colors["art-red"]} />
      <Rect y="80" width="160" height="20" fill={colors["art-red-strong"]} />
      <Path d="M86 35a6 6 0 0 1 12 0z" fill={colors.accent} />
      <Path
        d="M92 18v5M81 22l3 4M103 22l-3 4"
        stroke={colors.accent}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path
        d="M47 35h53a6 6 0 0 1 5 3l9 15 4 2a5 5 0 0 1 3 5v11a3 3 0 0 1-3 3H45a3 3 0 0 1-3-3V40a5 5 0 0 1 5-5z"
        fill="#fff"
      />
      <Path d="M92 41h9l7 12H92z" fill="#2E2E2E" />
      <Path d="M70 40 59 55h7l-2 11 12-16h-7z" fill="#CC0000" />
      <Circle cx="58" cy="75" r="7.5" fill={colors["art-ink"]} />
      <Circle cx="104" cy="75" r="7.5" fill={colors["art-ink"]} />
      <Circle cx="58" cy="75" r="3" fill="#fff" />
      <Circle cx="104" cy="75" r="3" fill="#fff" />
    </>
  )
}
