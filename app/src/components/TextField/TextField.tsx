import { countCharacters } from "@fusewell/contract"
import { clsx } from "clsx"
import { FieldError } from "components/FieldError/FieldError"
import { getBorderClass } from "components/Input/getBorderClass"
import { Input, type InputProps } from "components/Input/Input"
import { Text } from "components/Text/Text"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const COUNTER_THRESHOLD_RATIO = 0.8

export interface TextFieldProps extends InputProps {
  label: string
  isOptional?: boolean
  hint?: string
  error?: string | null
  /** Shows a counter near this limit. Longer text is kept, for validation to report. */
  maxCharacters?: number
  /** Drawn after the text, such as a unit. */
  trailing?: ReactNode
}

export function TextField({
  label,
  isOptional = false,
  hint,
  error,
  maxCharacters = Infinity,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  const { multiline, value = "" } = inputProps
  const characterCount = countCharacters(value)

  return (
    <View className={className}>
      <Text variant="label" aria-hidden>
        {isOptional ? `${label} · ${t("optional")}` : label}
      </Text>
      <View
        className={clsx(
          "flex-row items-center gap-2",
          multiline ? "mt-2 rounded-tile border" : "border-b",
          getBorderClass(Boolean(error), isFocused)
        )}
      >
        <Input
          aria-label={label}
          accessibilityHint={isOptional ? t("optional") : undefined}
          textAlignVertical={multiline ? "top" : "center"}
          className={clsx(
            "flex-1",
            multiline ? "max-h-40 min-h-24 p-3" : "min-h-11 px-0 py-2"
          )}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FieldError message={error} />
          {hint && !error ? (
            <Text variant="detail" tone="secondary" className="pt-1.5">
              {hint}
            </Text>
          ) : null}
        </View>
        {characterCount >= maxCharacters * COUNTER_THRESHOLD_RATIO && (
          <Text
            variant="detail"
            tone={characterCount > maxCharacters ? "accent" : "secondary"}
            className="pt-1.5"
          >
            {`${characterCount}/${maxCharacters}`}
          </Text>
        )}
      </View>
    </View>
  )
}
