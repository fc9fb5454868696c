import path from "node:path"
import react from "@vitejs/plugin-react"
import tailwind from "tailwindcss"
import { defineConfig } from "vite"
import { createWorkletsPlugin } from "./vite/workletsPlugin"

const cacheDirectory = path.join(import.meta.dirname, ".cache")
const tailwindConfigFile = path.join(
  import.meta.dirname,
  "../app/tailwind.config.js"
)

// React Native libraries ship their browser code in `.web` files, and some leave JSX in `.js`.
const extensions = [
  ".web.mjs",
  ".web.js",
  ".web.tsx",
  ".web.ts",
  ".mjs",
  ".js",
  ".tsx",
  ".ts",
  ".jsx",
  ".json",
]
const moduleTypes = { ".js": "jsx" } as const

const worklets = createWorkletsPlugin(path.join(cacheDirectory, "worklets"))

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, "browser"),
  cacheDir: path.join(cacheDirectory, "vite"),
  plugins: [worklets, react({ jsxImportSource: "nativewind" })],
  define: { global: "globalThis", __DEV__: String(mode !== "production") },
  resolve: {
    extensions,
    tsconfigPaths: true,
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
  },
  css: { postcss: { plugins: [tailwind(tailwindConfigFile)] } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      transform: { jsx: { runtime: "automatic", importSource: "nativewind" } },
      plugins: [worklets],
    },
  },
  build: { rolldownOptions: { moduleTypes } },
}))
