import { parsePhone, type CountryCode } from "@fusewell/contract"
import { clsx } from "clsx"
import { FieldError } from "components/FieldError/FieldError"
import { Icon } from "components/Icon/Icon"
import { getBorderClass } from "components/Input/getBorderClass"
import { Input, type InputProps } from "components/Input/Input"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatWithMask } from "react-native-mask-input"
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE } from "theme/typography"
import {
  createPhoneMask,
  getDialCode,
  splitDialCode,
  type PhoneInput,
} from "utils/phoneInput"
import { CountrySheet } from "./components/CountrySheet"

export interface PhoneFieldProps extends Pick<
  InputProps,
  "ref" | "autoFocus" | "autoComplete" | "onSubmitEditing"
> {
  label: string
  /** E.164 once the number is valid, else the typed text, which `phoneSchema` refuses. */
  value: string
  onChange: (value: string) => void
  /** Applies until the user types or picks a country. */
  defaultCountry: CountryCode
  /** Larger text, with the label as the placeholder. */
  isProminent?: boolean
  hint?: string
  error?: string | null
}

function toFieldValue({ country, text }: PhoneInput): string {
  return parsePhone(text, country) ?? text
}

export function PhoneField({
  label,
  value,
  onChange,
  defaultCountry,
  isProminent = false,
  hint,
  error,
  ...inputProps
}: PhoneFieldProps) {
  const { t } = useTranslation()
  const countrySheet = useDisclosure()
  const [isFocused, setIsFocused] = useState(false)
  const [typedInput, setTypedInput] = useState<PhoneInput | null>(null)
  const { country, text } =
    typedInput && toFieldValue(typedInput) === value
      ? typedInput
      : splitDialCode({ country: defaultCountry, text: value })
  const size = isProminent ? "section" : "title"

  function changeInput(input: PhoneInput) {
    const { masked } = formatWithMask({
      text: input.text,
      mask: createPhoneMask(input),
    })
    const nextInput = splitDialCode({ country: input.country, text: masked })
    setTypedInput(nextInput)
    onChange(toFieldValue(nextInput))
  }

  return (
    <View>
      {!isProminent && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          "flex-row items-center gap-3 border-b",
          isProminent && "pb-1.5",
          getBorderClass(Boolean(error), isFocused)
        )}
      >
        <Touchable
          aria-label={t("country.current", { dialCode: getDialCode(country) })}
          onPress={countrySheet.open}
          className="min-h-11 min-w-11 flex-row items-center gap-1.5"
        >
          <Text variant={size} weight="medium">
            {getDialCode(country)}
          </Text>
          <Icon icon={ChevronDown} tone="accent" size={16} />
        </Touchable>
        <View className="h-6 w-px bg-border" />
        <Input
          aria-label={label}
          placeholder={isProminent ? label : undefined}
          maxFontSizeMultiplier={
            isProminent ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
          }
          size={size}
          inputMode="tel"
          value={text}
          onChangeText={(nextText) =>
            changeInput({ country, text: nextText.normalize("NFKC") })
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 flex-1 px-0 py-2"
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="detail" tone="secondary" className="pt-1.5">
          {hint}
        </Text>
      ) : null}
      <CountrySheet
        isOpen={countrySheet.isOpen}
        onClose={countrySheet.close}
        value={country}
        onChange={(nextCountry) => changeInput({ country: nextCountry, text })}
      />
    </View>
  )
}
