import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs"
import path from "node:path"
import { OUTPUT_DIRECTORY } from "./saveScreenshots"

const PAGE_HEAD = `<!doctype html>
<meta charset="utf-8">
<title>Fusewell screens</title>
<style>
  body { margin: 24px; background: #e9e9ec; font: 14px system-ui }
  section { display: flex; gap: 16px; overflow-x: auto }
  figure { margin: 0 }
  img { display: block; margin-top: 6px; border-radius: 20px }
</style>`

function renderState(stateName) {
  const figures = readdirSync(path.join(OUTPUT_DIRECTORY, stateName))
    .map((fileName) => path.basename(fileName, ".png"))
    .sort()
    .map(
      (name) =>
        `<figure><figcaption>${name}</figcaption><img loading="lazy" src="${stateName}/${name}.png"></figure>`
    )
  return `<h2>${stateName}</h2><section>${figures.join("")}</section>`
}

function writeContactSheet() {
  const sections = readdirSync(OUTPUT_DIRECTORY).sort().map(renderState)
  const file = path.join(OUTPUT_DIRECTORY, "index.html")
  writeFileSync(file, [PAGE_HEAD, ...sections].join("\n"))
  console.log(`Contact sheet: ${file}`)
}

/** A global setup: empties the output directory, and returns the teardown that indexes it. */
export default function setUpContactSheet() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  return writeContactSheet
}
