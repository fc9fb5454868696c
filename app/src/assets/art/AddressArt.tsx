import { Circle, Path } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function AddressArt() {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx="80" cy="50" r="48" fill={colors["art-orange"]} />
      <Path
        d="M53 52 75 33l22 19v24a4 4 0 0 1-4 4H57a4 4 0 0 1-4-4z"
        fill="#fff"
      />
      <Path
        d="M48 55 75 31l27 24"
        fill="none"
        stroke={colors["art-ink"]}
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M69 80V65a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3v15z" fill="#27457A" />
      <Path
        d="M106 46c-8-8-13-14-13-21a13 13 0 0 1 26 0c0 7-5 13-13 21z"
        fill="#CC0000"
      />
      <Circle cx="106" cy="25" r="5" fill="#fff" />
    </>
  )
}
