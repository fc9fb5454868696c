import type { ForwardRefRenderFunction } from "react"
import {
  Dimensions,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from "react-native"

interface ForwardRefText {
  render: ForwardRefRenderFunction<Text, TextProps>
}

function formatPercent(scale: number) {
  return `${scale * 100}%`
}

function reportFontScale(fontScale: number) {
  Dimensions.get("window").fontScale = fontScale
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale
  })
}

function applyTextLimits(component: ForwardRefText, fontScale: number) {
  const renderText = component.render

  component.render = (props, ref) => {
    const limit =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier
    if (!limit) return renderText(props, ref)
    const limitStyle = {
      textSizeAdjust: formatPercent(Math.min(fontScale, limit)),
    } as TextStyle
    return renderText({ ...props, style: [props.style, limitStyle] }, ref)
  }
}

/**
 * Simulates a phone's text size setting. react-native-web always reports a `fontScale`
 * of 1, and ignores `maxFontSizeMultiplier` and `allowFontScaling`.
 */
export function applyFontScale(fontScale: number) {
  if (fontScale === 1) return
  document.documentElement.style.setProperty(
    "text-size-adjust",
    formatPercent(fontScale)
  )
  reportFontScale(fontScale)
  for (const component of [Text, TextInput]) {
    applyTextLimits(component as unknown as ForwardRefText, fontScale)
  }
}
