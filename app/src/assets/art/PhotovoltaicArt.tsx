import { Circle, Path, Rect } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

export function PhotovoltaicArt() {
  const { colors } = useTheme()
  return (
    <>
      <Rect width="160" height="100" fill={colors["area-photovoltaic"]} />
      <Circle cx="104" cy="28" r="22" fill={colors["art-orange"]} />
      <Circle cx="104" cy="28" r="13" fill="#FFB800" />
      <Path
        d="M0 88c50-8 110-8 160 0v12H0z"
        fill={colors["art-orange-strong"]}
      />
      <Path
        d="M60 76v14M98 76v14"
        stroke={colors["art-ink"]}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M52 40h54l12 38H40z"
        fill="#27457A"
        stroke="#fff"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="M48 52h62M44 65h70M65 40l-6 38M79 40v38M93 40l6 38"
        stroke="#9DB9E6"
        strokeWidth="1.2"
      />
    </>
  )
}
