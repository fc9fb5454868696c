import { readdirSync } from "node:fs"
import path from "node:path"
import { defineConfig } from "vitest/config"

const appSourceDirectory = path.join(import.meta.dirname, "app/src")

/** The app imports absolutely from its `src` directory. */
const appAliases = readdirSync(appSourceDirectory, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    find: new RegExp(`^${name}/`),
    replacement: `${path.join(appSourceDirectory, name)}/`,
  }))

export default defineConfig({
  resolve: { alias: appAliases },
  test: {
    include: [
      "{contract,server,dev,bench}/test/**/*.test.{js,ts}",
      "app/test/logic/**/*.test.{js,ts}",
    ],
    // Each worker runs up to two servers, and stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
