import {
  formatSignaturePath,
  SIGNATURE_CANVAS,
  type Signature,
} from "@fusewell/contract"
import { View } from "react-native"
import Svg, { Line, Path } from "react-native-svg"
import { useTheme } from "theme/ThemeProvider"

const { width: WIDTH, height: HEIGHT } = SIGNATURE_CANVAS
const BASELINE_Y = 0.8 * HEIGHT
const BASELINE_INSET = 30

/** Draws `signature` above its baseline, as wide as the container. */
export function SignatureInk({ signature }: { signature: Signature }) {
  const { colors } = useTheme()
  return (
    <View
      aria-hidden
      style={{ aspectRatio: WIDTH / HEIGHT, pointerEvents: "none" }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x1={BASELINE_INSET}
          x2={WIDTH - BASELINE_INSET}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path
          d={formatSignaturePath(signature)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
