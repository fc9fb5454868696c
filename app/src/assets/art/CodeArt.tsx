import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function CodeArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-blue"]} />
      <Rect
        x="58"
        y="16"
        width="40"
        height="68"
        rx="8"
        fill="#fff"
        stroke={colors["art-ink"]}
        strokeWidth="3.5"
      />
      <Path
        d="M73 23h10"
        stroke="#2E2E2E"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M67 65h22M67 73h12"
        stroke="#D5D7DE"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path
        d="M81 31h33a7 7 0 0 1 7 7v7a7 7 0 0 1-7 7H82l-8 6V38a7 7 0 0 1 7-7z"
        fill="#CC0000"
      />
      <Path
        d="M84 41.5h.1M93 41.5h.1M102 41.5h.1M111 41.5h.1"
        stroke="#fff"
        strokeWidth="5"
        strokeLinecap="round"
      />
    </>
  )
}
