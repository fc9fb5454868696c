import { readFile } from "node:fs/promises"
import path from "node:path"
import { parseArgs } from "node:util"
import { build } from "esbuild"

const serverDirectory = path.resolve(import.meta.dirname, "..")
const { values } = parseArgs({
  options: { outfile: { type: "string", default: "build/main.js" } },
})
const { dependencies } = JSON.parse(
  await readFile(path.join(serverDirectory, "package.json"), "utf8")
)

await build({
  absWorkingDir: serverDirectory,
  entryPoints: ["src/main.ts"],
  outfile: values.outfile,
  bundle: true,
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter(
    (name) => name !== "@fusewell/contract"
  ),
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  sourcesContent: false,
  logLevel: "info",
})
