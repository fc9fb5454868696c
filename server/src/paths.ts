import path from "node:path"

/** The server workspace. This module and the compiled bundles both sit one level below it. */
export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "..")
