import { createHash } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, rename, writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import path from "node:path"
import { transformAsync } from "@babel/core"
import type { Plugin } from "vite"

const require = createRequire(import.meta.url)
const { version: workletsVersion } =
  require("react-native-worklets/package.json") as { version: string }

async function transformWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    // Keeps stack traces accurate without the cost of a source map.
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith(".ts")
        ? ["typescript"]
        : ["jsx", "typescript"],
    },
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
  })
  return result?.code ?? code
}

/** Reanimated learns what an animation depends on from a Babel plugin, in the browser too. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: "worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: { include: /\.[jt]sx?($|\?)/, exclude: /\/\.cache\/vite\// },
        code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, id) {
        const filename = id.replace(/\?.*/, "")
        const cacheKey = createHash("sha256")
          .update(
            [workletsVersion, process.env.NODE_ENV, filename, code].join("\0")
          )
          .digest("hex")
        const cacheFile = path.join(cacheDirectory, cacheKey)

        if (!existsSync(cacheFile)) {
          const temporaryFile = `${cacheFile}.${crypto.randomUUID()}`
          await mkdir(cacheDirectory, { recursive: true })
          await writeFile(
            temporaryFile,
            await transformWorklets(code, filename)
          )
          await rename(temporaryFile, cacheFile)
        }
        return { code: await readFile(cacheFile, "utf8"), map: null }
      },
    },
  }
}
