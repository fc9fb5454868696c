import { LIMITS } from "@fusewell/contract"
import { clsx } from "clsx"
import { FieldError } from "components/FieldError/FieldError"
import { getBorderClass } from "components/Input/getBorderClass"
import { Input } from "components/Input/Input"
import { Text } from "components/Text/Text"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatWithMask } from "react-native-mask-input"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { extractCode } from "utils/extractCode"

const CODE_MASK = Array.from({ length: LIMITS.oneTimeCodeLength }, () => /\d/)

interface CodeFieldProps {
  value: string
  onChange: (code: string) => void
  error?: string | null
}

/** One input behind a box for each digit, so that pasting and SMS autofill work. */
export function CodeField({ value, onChange, error }: CodeFieldProps) {
  const { t } = useTranslation("signIn")
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View>
      <View>
        <Input
          autoFocus
          caretHidden
          aria-label={t("code.label")}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) =>
            onChange(
              formatWithMask({
                text: extractCode(text, value),
                mask: CODE_MASK,
              }).unmasked
            )
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // The text lies left of the boxes, so that a tap puts the caret at its end.
          className="absolute inset-y-0 -left-32 right-0 opacity-[0.02]"
        />
        <View
          aria-hidden
          className="flex-row gap-2"
          style={{ pointerEvents: "none" }}
        >
          {CODE_MASK.map((_, index) => (
            <View
              key={index}
              className={clsx(
                "min-h-14 flex-1 items-center justify-center rounded-tile border-[1.5px] bg-surface",
                getBorderClass(
                  Boolean(error),
                  isFocused && index === value.length
                )
              )}
            >
              <Text
                variant="hero"
                weight="semibold"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  )
}
