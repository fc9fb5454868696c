import { createHash } from "node:crypto"
import { existsSync, readdirSync, statSync, writeFileSync } from "node:fs"
import path from "node:path"
import { build } from "vite"

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..")
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e/.cache/app")

const BUILD_INPUTS = [
  "app/adapters",
  "app/global.css",
  "app/src",
  "app/tailwind.config.js",
  "contract/src",
  "dev",
  "package-lock.json",
]

function listFiles(entryPath) {
  if (!statSync(entryPath).isDirectory()) return [entryPath]
  return readdirSync(entryPath)
    .filter((name) => !/^\.|^node_modules$|\.tsbuildinfo$/.test(name))
    .flatMap((name) => listFiles(path.join(entryPath, name)))
}

function hashBuildInputs() {
  const versions = BUILD_INPUTS.flatMap((input) =>
    listFiles(path.join(ROOT_DIRECTORY, input))
  ).map((file) => `${file}@${statSync(file).mtimeMs}`)
  return createHash("sha256").update(versions.join()).digest("hex")
}

export function buildBrowserEntry(buildOptions, configOverrides = {}) {
  return build({
    ...configOverrides,
    configFile: path.join(ROOT_DIRECTORY, "dev/vite.config.ts"),
    logLevel: "error",
    build: { emptyOutDir: true, reportCompressedSize: false, ...buildOptions },
  })
}

/** Builds the browser entry for production, unless no input changed since the last build. */
export default async function buildApp() {
  const stampFile = path.join(BUILD_DIRECTORY, `${hashBuildInputs()}.stamp`)
  if (existsSync(stampFile)) return

  await buildBrowserEntry({ outDir: BUILD_DIRECTORY, minify: false })
  writeFileSync(stampFile, "")
}
