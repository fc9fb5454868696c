import { expect, test } from "vitest"
import { extractCode } from "utils/extractCode"

test.each([
  ["a typed digit", "123456", "12345", "123456"],
  ["a pasted message", "Service 24: 654321, for 10 minutes", "", "654321"],
  ["a code pasted after typed digits", "12654321", "12", "654321"],
  [
    "an autofilled code that repeats the typed digits",
    "654321",
    "65",
    "654321",
  ],
])("extractCode reads %s", (_case, text, previousText, expected) => {
  expect(extractCode(text, previousText)).toBe(expected)
})
