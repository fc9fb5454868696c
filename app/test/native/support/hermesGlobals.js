// Removes what Node has and React Native 0.86's Hermes lacks, so that a use of it throws.

const iteratorPrototype = Object.getPrototypeOf(
  Object.getPrototypeOf([].values())
)

const MISSING_MEMBERS = [
  [
    globalThis,
    "FinalizationRegistry Iterator TextDecoder crypto structuredClone",
  ],
  [
    Intl,
    "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf",
  ],
  [Intl.DateTimeFormat.prototype, "formatRange formatRangeToParts"],
  [Intl.NumberFormat.prototype, "formatRange formatRangeToParts formatToParts"],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Map, "groupBy"],
  [Object, "groupBy"],
  [Promise, "withResolvers"],
  [
    Set.prototype,
    "difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union",
  ],
  [String.prototype, "isWellFormed toWellFormed"],
  [
    iteratorPrototype,
    "drop every filter find flatMap forEach map reduce some take toArray",
  ],
]

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names.split(" ")) Reflect.deleteProperty(owner, name)
}

// React Native installs these partial implementations in place of the standard ones.
const {
  AbortController,
  AbortSignal,
} = require("abort-controller/dist/abort-controller")
const { URL, URLSearchParams } = require("react-native/Libraries/Blob/URL")
const FormData = require("react-native/Libraries/Network/FormData").default
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  FormData,
  URL,
  URLSearchParams,
})
