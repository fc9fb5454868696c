import { zodResolver } from "@hookform/resolvers/zod"
import { useMemo } from "react"
import {
  useForm,
  type FieldValues,
  type UseFormHandleSubmit,
  type UseFormProps,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { describeIssue } from "utils/describeIssue"
import type * as z from "zod"

/** react-hook-form calls neither handler when new `values` reset the form during validation. */
function retryDroppedSubmits<Input extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Input, Output>
): UseFormHandleSubmit<Input, Output> {
  return (onValid, onInvalid) =>
    async (event): Promise<undefined> => {
      let isHandled = false
      const submitForm = handleSubmit(
        (...args) => {
          isHandled = true
          return onValid(...args)
        },
        (...args) => {
          isHandled = true
          return onInvalid?.(...args)
        }
      )
      await submitForm(event)
      if (!isHandled) await submitForm(event)
    }
}

/** A form validated by `schema`, with localized messages. A message set in the schema takes precedence. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<
    UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>,
    "resolver"
  >
) {
  const { t } = useTranslation("errors")
  const form = useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, {
      error: (issue) => describeIssue(issue, t),
    }),
  })
  const handleSubmit = useMemo(
    () => retryDroppedSubmits(form.handleSubmit),
    [form.handleSubmit]
  )
  return { ...form, handleSubmit }
}
