import type { TFunction } from "i18next"
import type * as z from "zod"

/** Returns the user's message for a validation issue. */
export function describeIssue(
  issue: z.core.$ZodRawIssue,
  t: TFunction<"errors">
): string {
  if (issue.input == null || issue.input === "") return t("validation.required")

  switch (issue.code) {
    case "too_small": {
      const minimum = Number(issue.minimum)
      if (issue.origin === "string") {
        return t("validation.tooShort", { minimum })
      }
      if (issue.origin === "array") return t("validation.tooFew", { minimum })
      return t("validation.tooLow")
    }
    case "too_big": {
      const maximum = Number(issue.maximum)
      if (issue.origin === "string") return t("validation.tooLong", { maximum })
      if (issue.origin === "array") return t("validation.tooMany", { maximum })
      return t("validation.tooHigh")
    }
    case "invalid_format":
      if (issue.format === "email") return t("validation.email")
      if (issue.format === "phone number") return t("validation.phone")
      if (issue.format === "text") return t("validation.text")
      return t("validation.invalid")
    default:
      return t("validation.invalid")
  }
}
