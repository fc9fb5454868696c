import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function ElectricalArt() {
  const { colors } = useTheme()
  return (
    <>
      <Rect width="160" height="100" fill={colors["area-electrical"]} />
      <Circle cx="82" cy="50" r="42" fill={colors["art-yellow"]} />
      <Path d="M104 0v22" stroke={colors["art-ink"]} strokeWidth="2" />
      <Circle cx="104" cy="43" r="8" fill="#FFB800" />
      <Path d="M86 42a18 18 0 0 1 36 0z" fill={colors["art-ink"]} />
      <Rect
        x="99.5"
        y="18"
        width="9"
        height="8"
        rx="2"
        fill={colors["art-ink"]}
      />
      <Path
        d="M104 57v7M93 53l-3 4M115 53l3 4"
        stroke="#F0A000"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path d="M54 80v20M66 80v20" stroke="#D9C38B" strokeWidth="4" />
      <Rect x="39" y="32" width="42" height="50" rx="6" fill="#fff" />
      <Rect x="44" y="39" width="32" height="16" rx="3" fill="#EDEDF0" />
      <Rect x="44" y="59" width="32" height="16" rx="3" fill="#EDEDF0" />
      <Path
        d="M50.5 43.5v4M60 43.5v4M69.5 43.5v4M50.5 63.5v4M60 63.5v4"
        stroke="#2E2E2E"
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path
        d="M69.5 66.5v4"
        stroke="#CC0000"
        strokeWidth="5"
        strokeLinecap="round"
      />
    </>
  )
}
