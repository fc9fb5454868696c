import fc from "fast-check"
import { expect, test } from "vitest"
import { formatPhone, parsePhone, phoneSchema } from "../src"

test.each([
  ["393 123 4567", "IT", "+393931234567"],
  ["+39 393 123 4567", "IT", "+393931234567"],
  ["0039 393-123-4567", "IT", "+393931234567"],
  ["(+39) 393.123.4567", "IT", "+393931234567"],
  ["02 1234 5678", "IT", "+390212345678"],
  ["07400 123456", "GB", "+447400123456"],
  ["+44 (0)7400 123456", "IT", "+447400123456"],
  ["\u202a+39\u00a0393\u2011123\u20114567\u202c", "GB", "+393931234567"],
  ["tel:+393931234567\n", "IT", "+393931234567"],
  ["＋３９ ３９３ １２３ ４５６７", "IT", "+393931234567"],
])("parses %j with country %s", (input, country, expected) => {
  expect(parsePhone(input, country)).toBe(expected)
})

test.each([
  "",
  "12",
  "call me",
  "+39",
  "+999 123456789",
  "393 123 4567 ext. 2",
])("rejects %j", (input) => {
  expect(parsePhone(input, "IT")).toBeNull()
})

test("the API's schema rejects a national number, whose country it cannot know", () => {
  expect(phoneSchema.safeParse("393 123 4567").success).toBe(false)
})

test("a formatted number parses back to itself", () => {
  const phones = fc.stringMatching(/^\+393[2-4]\d{8}$/)
  fc.assert(
    fc.property(phones, (phone) => {
      expect(parsePhone(formatPhone(phone))).toBe(phone)
    }),
    { seed: 1 }
  )
})
