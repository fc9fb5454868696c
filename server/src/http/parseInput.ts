import type * as z from "zod"
import { ApiError } from "./ApiError"

const MAX_REPORTED_ISSUES = 20

/** Validates `input`, or throws a 400 that names each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data

  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => [issue.path.join(".") || "body", issue.message] as const)
  const summary = entries
    .map(([field, message]) => `${field}: ${message}`)
    .join("; ")
  throw new ApiError("invalid_input", summary, {
    fields: Object.fromEntries(entries),
  })
}
