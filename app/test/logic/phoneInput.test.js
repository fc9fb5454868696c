import { parsePhone } from "@fusewell/contract"
import { getCountries, getExampleNumber } from "libphonenumber-js"
import examples from "libphonenumber-js/mobile/examples"
import { expect, test } from "vitest"
import {
  createPhoneMask,
  searchCountries,
  splitDialCode,
} from "utils/phoneInput"

test("a pasted international number selects its country", () => {
  expect(splitDialCode({ country: "IT", text: "0044 7400-123456" })).toEqual({
    country: "GB",
    text: "07400 123456",
  })
})

test("a national number that starts with the dial code's digits is kept whole", () => {
  const input = { country: "IT", text: "393 123 4567" }
  expect(splitDialCode(input)).toEqual(input)
})

test("splitting the dial code keeps the number, in every country", () => {
  const changedNumbers = getCountries()
    .map((country) => getExampleNumber(country, examples).number)
    .filter((phone) => {
      const { country, text } = splitDialCode({ country: "IT", text: phone })
      return parsePhone(text, country) !== phone
    })
  expect(changedNumbers).toEqual([])
})

test("the mask has a position for every pasted digit", () => {
  const mask = createPhoneMask({ country: "IT", text: "+39 333-123-4567" })
  expect(mask.filter((part) => part instanceof RegExp)).toHaveLength(12)
})

test.each([
  ["kingdom", "en", "GB"],
  ["regno", "it", "GB"],
  ["cote d'iv", "en", "CI"],
  ["0041", "en", "CH"],
  ["+41", "it", "CH"],
])("searching %s in %s finds %s", (query, language, expected) => {
  expect(searchCountries(query, language).map(({ code }) => code)).toEqual([
    expected,
  ])
})
