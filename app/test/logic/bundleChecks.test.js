import path from "node:path"
import { expect, test } from "vitest"
import { findBundleProblems } from "../../scripts/bundleChecks"

const REPOSITORY_ROOT = path.join(import.meta.dirname, "../../..")

function findProblems({ sources = [], ...overrides }) {
  return findBundleProblems({
    bytecodeBytes: 7_000_000,
    sourcePaths: sources.map((source) => path.join(REPOSITORY_ROOT, source)),
    linkedNames: ["react-native-mmkv", "@notifee/react-native"],
    ...overrides,
  })
}

test("accepts app code, JavaScript packages and linked libraries", () => {
  const sources = [
    "app/index.js",
    "node_modules/axios/index.js",
    "node_modules/axios/lib/axios.js",
    "node_modules/react-native/index.js",
    "node_modules/react-native-mmkv/src/index.ts",
  ]

  expect(findProblems({ sources })).toEqual([])
})

test("rejects bytecode over 7 MB", () => {
  expect(findProblems({ bytecodeBytes: 7_000_001 })).toEqual([
    expect.stringContaining("7000001 bytes"),
  ])
})

test.each([
  "dev/phone/index.js",
  "node_modules/@notifee/react-native/dist/index.js",
])("rejects %s", (source) => {
  expect(findProblems({ sources: [source] })).toEqual([
    expect.stringContaining("is development code"),
  ])
})

test("rejects a native library that is not autolinked", () => {
  const sources = ["node_modules/react-native-share/src/index.ts"]

  expect(findProblems({ sources })).toEqual([
    "react-native-share has native code but is not autolinked.",
  ])
})

test("rejects two copies of one dependency", () => {
  const sources = [
    "node_modules/react-native-mmkv/src/index.ts",
    "app/node_modules/react-native-mmkv/src/index.ts",
  ]

  expect(findProblems({ sources })).toEqual([
    "react-native-mmkv is bundled from several installed copies.",
  ])
})
