import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function SearchArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-orange"]} />
      <Rect x="52" y="20" width="46" height="58" rx="7" fill="#fff" />
      <Path
        d="M61 32h28M61 43h14M61 54h8"
        stroke="#D5D7DE"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M102 67l11 11"
        stroke="#CC0000"
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Circle
        cx="91"
        cy="56"
        r="14"
        fill="#E1F1FB"
        stroke="#2E2E2E"
        strokeWidth="4"
      />
      <Path
        d="M84 55a7 7 0 0 1 6-6"
        fill="none"
        stroke="#3E9BD8"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </>
  )
}
