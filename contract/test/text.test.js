import { expect, test } from "vitest"
import {
  countCharacters,
  createLineSchema,
  createTextSchema,
  foldSearchText,
  LIMITS,
} from "../src"

const titleSchema = createLineSchema(LIMITS.title)

test.each([
  ["  abc \n", 3],
  ["🔥🔥🔥", 3],
  ["e\u0300e\u0300", 2],
  ["漏水了", 3],
  ["a\r\nb", 3],
])("counts %j as %i characters", (text, expected) => {
  expect(countCharacters(text)).toBe(expected)
})

test.each([
  ["80 emoji", "🔥".repeat(80), true],
  ["81 emoji", "🔥".repeat(81), false],
  ["2 emoji", "🔥🔥", false],
  ["80 decomposed accents", "e\u0300".repeat(80), true],
  ["2 padded letters", "  ab  ", false],
  ["a NUL byte", "ab\0cd", false],
  ["an unpaired surrogate", "ab\ud83dcd", false],
])("a title of %s", (_name, title, isValid) => {
  expect(titleSchema.safeParse(title).success).toBe(isValid)
})

test("a pasted line break in a single-line field becomes a space", () => {
  expect(titleSchema.parse("No\r\n  heating\t")).toBe("No heating")
})

test("multiline text keeps its line breaks", () => {
  expect(createTextSchema(LIMITS.notes).parse(" one\r\ntwo ")).toBe("one\ntwo")
})

test.each(["Nicolò D’Angelo", "NICOLO  d`angelo", "Nicolo\u0300 D´Angelo"])(
  "folds %j for search",
  (name) => {
    expect(foldSearchText(name)).toBe("nicolo d'angelo")
  }
)
