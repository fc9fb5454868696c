import { TextField, type TextFieldProps } from "components/TextField/TextField"
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form"

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> &
  Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "ref">) {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ""}
      error={fieldState.error?.message ?? fieldProps.error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  )
}
