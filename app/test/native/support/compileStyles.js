const { execFile } = require("node:child_process")
const { mkdir, writeFile } = require("node:fs/promises")
const path = require("node:path")
const { promisify } = require("node:util")
const {
  cssToReactNativeRuntime,
} = require("react-native-css-interop/css-to-rn")

const APP_DIRECTORY = path.resolve(__dirname, "../../..")
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, ".cache/styles")

/** The options that `withNativeWind` passes to the compiler under Metro. */
const COMPILER_OPTIONS = {
  inlineRem: 16,
  ignorePropertyWarningRegex: ["^--tw-"],
  grouping: ["^group(/.*)?"],
}

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [
      require.resolve("tailwindcss/lib/cli"),
      "--input=global.css",
      "--no-autoprefixer",
    ],
    { cwd: APP_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: platform } }
  )
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${platform}.json`),
    JSON.stringify(cssToReactNativeRuntime(css, COMPILER_OPTIONS))
  )
}

/** Jest's global setup: compiles the app's classes as NativeWind does under Metro. */
module.exports = async function compileStyles() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await Promise.all(["ios", "android", "web"].map(compilePlatformStyles))
}
