import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type FieldValues, type UseFormProps } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { describeIssue } from "utils/describeIssue"
import type * as z from "zod"

/** A form validated by `schema`, with localized messages. A message set in the schema takes precedence. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<
    UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>,
    "resolver"
  >
) {
  const { t } = useTranslation("errors")
  return useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, {
      error: (issue) => describeIssue(issue, t),
    }),
  })
}
