import { emailSchema, fullNameSchema, phoneSchema } from "@fusewell/contract"
import { expect, test } from "vitest"
import { en } from "locales/en"
import { i18n } from "locales/i18n"
import { it } from "locales/it"
import { resolveLanguage } from "locales/language"
import { describeIssue } from "utils/describeIssue"

/** Maps each key to its placeholders. A singular form may spell out `count`. */
function collectPlaceholders(resource) {
  if (typeof resource === "string") {
    const placeholders = new Set(resource.match(/{{\w+/g))
    placeholders.delete("{{count")
    return placeholders
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [
      key,
      collectPlaceholders(value),
    ])
  )
}

test("Italian has the keys and placeholders of English", () => {
  expect(collectPlaceholders(it)).toEqual(collectPlaceholders(en))
})

test.each([
  [["it-CH", "en-GB"], "it"],
  [["de-DE", "it-IT"], "it"],
  [["de-DE"], "en"],
])("the locales %j resolve to %s", (localeTags, expected) => {
  expect(resolveLanguage(localeTags)).toBe(expected)
})

test.each([
  ["  ", "Fill in this field.", fullNameSchema],
  ["A", "Use at least 2 characters.", fullNameSchema],
  ["A".repeat(81), "Use at most 80 characters.", fullNameSchema],
  ["anna@", "Enter an e-mail address such as name@example.com.", emailSchema],
  ["333", "Enter a valid phone number.", phoneSchema],
])("the input %j is explained as %j", (input, expected, schema) => {
  const t = i18n.getFixedT("en", "errors")
  const { error } = schema.safeParse(input, {
    error: (issue) => describeIssue(issue, t),
  })
  expect(error.issues[0].message).toBe(expected)
})
