import { LIMITS, type addressFieldsSchema } from "@fusewell/contract"
import { FormTextField } from "components/FormTextField/FormTextField"
import type { FieldPath, UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type * as z from "zod"

type AddressInput = z.input<typeof addressFieldsSchema>

export const EMPTY_ADDRESS = {
  label: "",
  line: "",
  city: "",
  accessNotes: "",
} satisfies AddressInput

interface AddressFieldsProps<
  Values extends { address?: AddressInput },
  Output,
> {
  /** A form whose `address` field is an `addressFieldsSchema`. */
  form: UseFormReturn<Values, unknown, Output>
  /** When false, the form's default values must supply `address.label`. */
  hasLabelField?: boolean
}

export function AddressFields<
  Values extends { address?: AddressInput },
  Output,
>({ form, hasLabelField = true }: AddressFieldsProps<Values, Output>) {
  const { t } = useTranslation()

  function getPath(field: keyof typeof EMPTY_ADDRESS) {
    return `address.${field}` as FieldPath<Values>
  }

  function bindField(field: keyof typeof EMPTY_ADDRESS) {
    return {
      control: form.control,
      name: getPath(field),
      label: t(`address.${field}`),
    }
  }

  function bindNextField(field: keyof typeof EMPTY_ADDRESS) {
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(getPath(field)),
    } as const
  }

  return (
    <View className="gap-5">
      {hasLabelField && (
        <FormTextField
          {...bindField("label")}
          {...bindNextField("line")}
          placeholder={t("address.labelPlaceholder")}
          maxCharacters={LIMITS.addressLabel.max}
        />
      )}
      <FormTextField
        {...bindField("line")}
        {...bindNextField("city")}
        autoCapitalize="words"
        autoComplete="street-address"
        maxCharacters={LIMITS.addressLine.max}
      />
      <FormTextField
        {...bindField("city")}
        {...bindNextField("accessNotes")}
        autoCapitalize="words"
        textContentType="addressCity"
        maxCharacters={LIMITS.city.max}
      />
      <FormTextField
        {...bindField("accessNotes")}
        multiline
        isOptional
        placeholder={t("address.accessNotesPlaceholder")}
        maxCharacters={LIMITS.accessNotes.max}
      />
    </View>
  )
}
