import { Circle, Path } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function SuccessArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-green"]} />
      <Circle cx="80" cy="50" r="29" fill="#fff" />
      <Path
        d="m67 51 9 9 18-20"
        fill="none"
        stroke="#0B7A35"
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M27 24l-6-4M137 72l6 3"
        stroke="#FFB800"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="136" cy="22" r="3" fill="#CC0000" />
      <Circle cx="22" cy="70" r="3" fill="#3E9BD8" />
    </>
  )
}
