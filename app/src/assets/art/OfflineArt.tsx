import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function OfflineArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-red"]} />
      <Rect x="86" y="32" width="34" height="38" rx="7" fill="#fff" />
      <Circle cx="103" cy="51" r="12" fill="#EDEDF0" />
      <Circle cx="103" cy="46" r="2.4" fill="#2E2E2E" />
      <Circle cx="103" cy="56" r="2.4" fill="#2E2E2E" />
      <Path
        d="M67 46h9M67 56h9"
        stroke="#fff"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M50 51c-13 0-12 18 0 22s20 8 18 21"
        fill="none"
        stroke={colors["art-ink"]}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M60 39h6a2 2 0 0 1 2 2v20a2 2 0 0 1-2 2h-6a12 12 0 0 1 0-24z"
        fill={colors["art-ink"]}
      />
      <Path
        d="M78 18v9M67 22l4 7M89 20l-3 6"
        stroke={colors.accent}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </>
  )
}
