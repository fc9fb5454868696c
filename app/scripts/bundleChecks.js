const { existsSync, readdirSync } = require("node:fs")
const path = require("node:path")
const { dependencies } = require("../package.json")

const MAX_BYTECODE_BYTES = 7_000_000

const DEV_DIRECTORY = path.join(__dirname, "../../dev/")
const PACKAGE_PATH_PATTERN = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/

/** Returns `{name, directory}` for each installed package that `sourcePaths` come from. */
function listPackages(sourcePaths) {
  const matches = sourcePaths
    .map((sourcePath) => PACKAGE_PATH_PATTERN.exec(sourcePath))
    .filter(Boolean)
  return Array.from(new Map(matches), ([directory, name]) => ({
    name,
    directory,
  }))
}

function hasNativeCode(directory) {
  return (
    readdirSync(directory).some((fileName) => fileName.endsWith(".podspec")) ||
    existsSync(path.join(directory, "android"))
  )
}

function findDevelopmentCode(sourcePaths) {
  return sourcePaths
    .filter(
      (sourcePath) =>
        sourcePath.startsWith(DEV_DIRECTORY) ||
        sourcePath.includes("/@notifee/")
    )
    .map((sourcePath) => `${sourcePath} is development code.`)
}

function findDuplicatedDependencies(packages) {
  return Object.keys(dependencies)
    .filter(
      (name) => packages.filter((other) => other.name === name).length > 1
    )
    .map((name) => `${name} is bundled from several installed copies.`)
}

function findUnlinkedLibraries(packages, linkedNames) {
  return packages
    .filter(
      ({ name }) => name !== "react-native" && !linkedNames.includes(name)
    )
    .filter(({ directory }) => hasNativeCode(directory))
    .map(({ name }) => `${name} has native code but is not autolinked.`)
}

/** Returns one message for each reason why the bundle must not be released. */
function findBundleProblems({ bytecodeBytes, sourcePaths, linkedNames }) {
  const packages = listPackages(sourcePaths)
  const problems = [
    ...findDevelopmentCode(sourcePaths),
    ...findDuplicatedDependencies(packages),
    ...findUnlinkedLibraries(packages, linkedNames),
  ]
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `The bytecode has ${bytecodeBytes} bytes, and the limit is ${MAX_BYTECODE_BYTES}.`
    )
  }
  return problems
}

module.exports = { findBundleProblems }
