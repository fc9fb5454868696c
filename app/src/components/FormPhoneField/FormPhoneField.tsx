import type { FormFieldProps } from "components/FormTextField/FormTextField"
import {
  PhoneField,
  type PhoneFieldProps,
} from "components/PhoneField/PhoneField"
import { useDefaultCountry } from "hooks/useDefaultCountry"
import { useController, type FieldValues } from "react-hook-form"

/** Binds a `phoneSchema` field, starting from the firm's country. */
export function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> &
  Omit<
    PhoneFieldProps,
    "value" | "onChange" | "defaultCountry" | "error" | "ref"
  >) {
  const { field, fieldState } = useController({ control, name })
  const defaultCountry = useDefaultCountry()
  return (
    <PhoneField
      {...fieldProps}
      ref={field.ref}
      defaultCountry={defaultCountry}
      value={field.value ?? ""}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
