import { Circle, Path } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function ChatArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-green"]} />
      <Path
        d="M56 22h34a8 8 0 0 1 8 8v14a8 8 0 0 1-8 8H58l-10 8V30a8 8 0 0 1 8-8z"
        fill="#fff"
      />
      <Path
        d="M58 32h30M58 42h18"
        stroke="#D5D7DE"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M78 48h27a8 8 0 0 1 8 8v24l-9-7H78a8 8 0 0 1-8-8v-9a8 8 0 0 1 8-8z"
        fill={colors["art-ink"]}
      />
      <Circle cx="82" cy="61" r="2.8" fill="#fff" />
      <Circle cx="92" cy="61" r="2.8" fill="#fff" />
      <Circle cx="102" cy="61" r="2.8" fill="#fff" />
      <Circle cx="97" cy="24" r="6" fill="#CC0000" />
    </>
  )
}
