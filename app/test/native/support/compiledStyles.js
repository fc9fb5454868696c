import { readFileSync } from "node:fs"
import path from "node:path"

/** Reads what `compileStyles` wrote for `platform`. */
export function readCompiledStyles(platform) {
  const file = path.join(__dirname, `../../../.cache/styles/${platform}.json`)
  return JSON.parse(readFileSync(file, "utf8"))
}
