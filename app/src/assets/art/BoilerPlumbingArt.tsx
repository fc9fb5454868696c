import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function BoilerPlumbingArt() {
  const { colors } = useTheme()
  return (
    <>
      <Rect width="160" height="100" fill={colors["area-plumbing"]} />
      <Circle cx="80" cy="50" r="42" fill={colors["art-green"]} />
      <Path
        d="M69 70v12a6 6 0 0 1-6 6H0"
        fill="none"
        stroke="#CC0000"
        strokeWidth="5"
      />
      <Path
        d="M91 70v12a6 6 0 0 0 6 6h63"
        fill="none"
        stroke="#3E9BD8"
        strokeWidth="5"
      />
      <Path d="M80 70v30" stroke={colors["art-ink"]} strokeWidth="4" />
      <Rect x="73" width="14" height="16" fill="#A9C9C0" />
      <Rect x="57" y="13" width="46" height="61" rx="7" fill="#fff" />
      <Path
        d="M81 22c1 7 9 10 9 18a10 10 0 0 1-20 0c0-4 2-6 4-8 0 3 1 4 3 4-1-6 1-10 4-14z"
        fill="#FF9D00"
      />
      <Rect x="64" y="58" width="20" height="8" rx="2" fill="#2E2E2E" />
      <Circle cx="93" cy="62" r="4" fill="#D5D7DE" />
    </>
  )
}
