import { writeFile } from "node:fs/promises"
import manifest from "../package.json"
import { createOpenApiDocument } from "./createOpenApiDocument"

const document = createOpenApiDocument(manifest.version)
await writeFile(
  new URL("../../docs/openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`
)
