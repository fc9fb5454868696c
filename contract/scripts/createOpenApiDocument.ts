import * as z from "zod"
import * as contract from "../src"
import type { RouteDefinition } from "../src"

const SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"

/** Records that several replies share appear once, under these names. */
const NAMED_SCHEMAS = {
  Address: contract.addressSchema,
  Appointment: contract.appointmentSchema,
  Error: contract.errorBodySchema,
  Firm: contract.firmSchema,
  Message: contract.messageSchema,
  Photo: contract.photoSchema,
  Quote: contract.quoteSchema,
  RequestDetail: contract.requestDetailSchema,
  RequestSummary: contract.requestSummarySchema,
  Slot: contract.slotSchema,
  StaffMember: contract.staffMemberSchema,
  Thread: contract.threadSchema,
  User: contract.userSchema,
}

/** Drops the long regular expression that accompanies each standard `format`. */
function removeFormatPattern({
  jsonSchema,
}: {
  jsonSchema: z.core.JSONSchema.BaseSchema
}) {
  if (!jsonSchema.format) return
  delete jsonSchema.pattern
  delete jsonSchema.allOf
}

function convertSchema(schema: z.ZodType, io: "input" | "output") {
  const registry = z.registry<{ id: string }>()
  for (const [id, namedSchema] of Object.entries(NAMED_SCHEMAS)) {
    if (namedSchema !== schema) registry.add(namedSchema, { id })
  }
  registry.add(schema, { id: "root" })

  const { schemas } = z.toJSONSchema(registry, {
    io,
    uri: (id) => SCHEMA_REFERENCE_PREFIX + id,
    override: removeFormatPattern,
  })
  const { $schema, $id, ...jsonSchema } = { ...schemas.root }
  return jsonSchema
}

function describeJsonReply(schema: z.ZodType) {
  const [name] =
    Object.entries(NAMED_SCHEMAS).find(
      ([, namedSchema]) => namedSchema === schema
    ) ?? []
  const jsonSchema = name
    ? { $ref: SCHEMA_REFERENCE_PREFIX + name }
    : convertSchema(schema, "output")
  return { "application/json": { schema: jsonSchema } }
}

function describeParameters(
  schema: z.ZodType | undefined,
  location: "path" | "query"
) {
  if (!schema) return []
  const { properties = {}, required = [] } = convertSchema(schema, "input")
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }))
}

function describeRequestBody({ body, isMultipart }: RouteDefinition) {
  if (!body) return undefined
  const schema = convertSchema(body, "input")
  if (!isMultipart) return { content: { "application/json": { schema } } }

  const properties = {
    ...schema.properties,
    file: { contentMediaType: "image/*" },
  }
  return {
    content: {
      "multipart/form-data": {
        schema: { ...schema, properties, required: ["file"] },
      },
    },
  }
}

function describeSuccess({ response, fileType, status }: RouteDefinition) {
  if (fileType) {
    return { 200: { description: "The file", content: { [fileType]: {} } } }
  }
  if (!response) return { 204: { description: "No content" } }
  return {
    [status ?? 200]: {
      description: "Success",
      content: describeJsonReply(response),
    },
  }
}

export function createOpenApiDocument(version: string) {
  const paths: Record<string, Record<string, unknown>> = {}
  for (const [operationId, route] of Object.entries<RouteDefinition>(
    contract.routes
  )) {
    const operations = (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      description: `Access: ${route.access}.`,
      security: route.access === "public" ? [] : [{ accessToken: [] }],
      parameters: [
        ...describeParameters(route.params, "path"),
        ...describeParameters(route.query, "query"),
      ],
      requestBody: describeRequestBody(route),
      responses: {
        ...describeSuccess(route),
        default: { $ref: "#/components/responses/Error" },
      },
    }
  }

  const schemas = Object.entries(NAMED_SCHEMAS).map(([name, schema]) => [
    name,
    convertSchema(schema, "output"),
  ])
  return {
    openapi: "3.1.0",
    info: { title: "Fusewell API", version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      responses: {
        Error: {
          description: "A refusal or failure",
          content: describeJsonReply(contract.errorBodySchema),
        },
      },
      schemas: Object.fromEntries(schemas),
    },
  }
}
