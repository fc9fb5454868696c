import { expect, test } from "vitest"
import committedDocument from "../../docs/openapi.json"
import manifest from "../package.json"
import { createOpenApiDocument } from "../scripts/createOpenApiDocument"

test("docs/openapi.json matches the route table (npm run openapi rewrites it)", () => {
  expect(committedDocument).toEqual(createOpenApiDocument(manifest.version))
})
