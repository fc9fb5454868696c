import { Platform } from "react-native"
import { readCompiledStyles } from "./support/compiledStyles"

const nativeRules = readCompiledStyles(Platform.OS).rules
const webRules = readCompiledStyles("web").rules

/** A declaration is `[staticStyle]`, or `[runtimeValue, property]`. */
function listProperties(ruleSet) {
  const declarations = (ruleSet?.n ?? []).flatMap((rule) => rule.d ?? [])
  const properties = declarations.flatMap(
    ([value, property]) => property ?? Object.keys(value)
  )
  return [...new Set(properties)].sort()
}

// Tailwind also makes classes of words in the source, such as "visible", that set no native property.
const classNames = Object.keys(webRules).filter(
  (className) => listProperties(webRules[className]).length > 0
)

function mapPropertiesByClass(rules) {
  return Object.fromEntries(
    classNames.map((className) => [className, listProperties(rules[className])])
  )
}

test("each class sets the same properties as in the browser, where the screens are reviewed", () => {
  expect(mapPropertiesByClass(nativeRules)).toEqual(
    mapPropertiesByClass(webRules)
  )
})
