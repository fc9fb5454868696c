import { clsx } from "clsx"
import { useContext, useImperativeHandle, useRef, type Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { useTheme } from "theme/ThemeProvider"
import { MAX_FONT_SCALE, TYPE_SCALE } from "theme/typography"
import { InputFocusContext } from "./InputFocusContext"

export interface InputProps extends Omit<TextInputProps, "style"> {
  size?: keyof typeof TYPE_SCALE
  ref?: Ref<TextInput>
}

/** An unframed text input in the theme's font. Its container draws the focus state. */
export function Input({
  size = "title",
  className,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, scheme } = useTheme()
  const reportFocus = useContext(InputFocusContext)
  const inputRef = useRef<TextInput>(null)
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    []
  )

  return (
    <TextInput
      ref={inputRef}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      className={clsx("min-w-0 font-medium text-primary", className)}
      // A line height would misalign single-line text on iOS.
      style={{
        fontSize: TYPE_SCALE[size].fontSize,
        outlineStyle: "solid",
        outlineWidth: 0,
      }}
      onFocus={(event) => {
        reportFocus?.(inputRef.current)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        reportFocus?.(null)
        onBlur?.(event)
      }}
      {...inputProps}
    />
  )
}
