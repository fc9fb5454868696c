import { LIMITS } from "@fusewell/contract"
import { FormTextField } from "components/FormTextField/FormTextField"
import type { FieldPath, UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { ContactInput } from "./contactSchema"

export function ContactFields<Values extends ContactInput, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>
}) {
  const { t } = useTranslation("profile")

  function getPath(field: keyof ContactInput) {
    return field as FieldPath<Values>
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name={getPath("fullName")}
        label={t("details.fullName")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(getPath("email"))}
        maxCharacters={LIMITS.fullName.max}
      />
      <FormTextField
        isOptional
        control={form.control}
        name={getPath("email")}
        label={t("details.email")}
        hint={t("details.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
    </>
  )
}
