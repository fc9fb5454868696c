const { execFileSync } = require("node:child_process")
const { mkdirSync, readFileSync, rmSync, statSync } = require("node:fs")
const path = require("node:path")
const { findBundleProblems } = require("./bundleChecks")

const APP_DIRECTORY = path.dirname(__dirname)
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, "build")
const HERMESC_PATH = path.join(
  path.dirname(require.resolve("hermes-compiler/package.json")),
  "hermesc",
  { darwin: "osx-bin", linux: "linux64-bin", win32: "win64-bin" }[
    process.platform
  ],
  "hermesc"
)

/** Returns the command's standard output, and throws when it fails. */
function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: APP_DIRECTORY,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  })
}

function buildBundle(platform) {
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  const sourceMapPath = `${scriptPath}.map`
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)

  // Both commands take the options of the native release builds.
  runCommand("react-native", [
    "bundle",
    "--entry-file=index.js",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=true",
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ...process.argv.slice(2),
  ])
  runCommand(HERMESC_PATH, [
    "-emit-binary",
    "-O",
    "-output-source-map",
    "-w",
    `-out=${bytecodePath}`,
    scriptPath,
  ])

  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: JSON.parse(readFileSync(sourceMapPath, "utf8")).sources,
  }
}

const autolinking = JSON.parse(runCommand("react-native", ["config"]))

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY)

// In sequence, because NativeWind shares its generated style files between builds.
for (const platform of ["ios", "android"]) {
  const bundle = buildBundle(platform)
  const linkedNames = Object.values(autolinking.dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)

  console.log(
    `${platform}: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`
  )
  for (const problem of findBundleProblems({ ...bundle, linkedNames })) {
    console.error(`${platform}: ${problem}`)
    process.exitCode = 1
  }
}
