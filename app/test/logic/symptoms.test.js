import { AREAS, LANGUAGES, requestFieldsSchema } from "@fusewell/contract"
import fc from "fast-check"
import { expect, test } from "vitest"
import { i18n } from "locales/i18n"
import {
  addSymptom,
  listSymptoms,
  removeSymptom,
  removeSymptoms,
} from "utils/symptoms"

const EMPTY_TEXT = { title: "", description: "" }
const symptoms = listSymptoms(
  "climate",
  "intervention",
  i18n.getFixedT("en", "newRequest")
)
const [firstSymptom, secondSymptom] = symptoms

test.each(LANGUAGES)(
  "each symptom in %s is a valid title and description",
  (language) => {
    const t = i18n.getFixedT(language, "newRequest")
    const textSchema = requestFieldsSchema.pick({
      title: true,
      description: true,
    })
    const allSymptoms = AREAS.flatMap((area) => [
      ...listSymptoms(area, "intervention", t),
      ...listSymptoms(area, "quote", t),
    ])
    expect(textSchema.array().min(1).parse(allSymptoms)).toEqual(allSymptoms)
  }
)

test("a second symptom keeps the first one's title", () => {
  expect([firstSymptom, secondSymptom].reduce(addSymptom, EMPTY_TEXT)).toEqual({
    title: firstSymptom.title,
    description: `${firstSymptom.description}\n${secondSymptom.description}`,
  })
})

test("removing the first symptom passes the title to the second", () => {
  const text = [firstSymptom, secondSymptom].reduce(addSymptom, EMPTY_TEXT)
  expect(removeSymptom(text, firstSymptom, symptoms)).toEqual(secondSymptom)
})

test("removing a symptom keeps a title that was edited", () => {
  const text = { ...firstSymptom, title: "Not cooling at night" }
  expect(removeSymptom(text, firstSymptom, symptoms).title).toBe(text.title)
})

test("adding and removing any symptoms restores the typed text", () => {
  const typedString = fc.string({ unit: "grapheme" }).map((text) => text.trim())
  fc.assert(
    fc.property(
      fc.record({ title: typedString, description: typedString }),
      fc.shuffledSubarray(symptoms),
      (typedText, addedSymptoms) => {
        const text = addedSymptoms.reduce(addSymptom, typedText)
        expect(removeSymptoms(text, symptoms)).toEqual(typedText)
      }
    ),
    { seed: 1 }
  )
})
