import { randomUUID } from "node:crypto"
import { clientFrameSchema } from "@fusewell/contract"
import { expect, test } from "vitest"
import { openSupportChat } from "../support/chat"
import { startSuiteServer } from "../support/testServer"
import {
  BOUNDARY_VALUES,
  INVALID_VALUES,
  listFieldPaths,
  replaceAtPath,
} from "./badValues"

const server = await startSuiteServer()

const frameSchemas = new Map(
  clientFrameSchema.options.map((schema) => [schema.shape.type.value, schema])
)

/** Sends a frame of `type` once for each field and each of `values`, and returns the error codes. */
async function sendVariants(type, values) {
  const { customer, client, threadId } = await openSupportChat(server)
  const validFields = {
    type,
    threadId,
    text: "Hello",
    token: await customer.getAccessToken(),
  }
  const frames = listFieldPaths(frameSchemas.get(type)).flatMap((path) =>
    values.map((value) =>
      replaceAtPath({ ...validFields, clientId: randomUUID() }, path, value)
    )
  )

  frames.forEach(client.sendFrame)
  await client.flushFrames()
  return {
    sentCount: frames.length,
    errorCodes: client.frames.flatMap((frame) => frame.code ?? []),
  }
}

test.each([...frameSchemas.keys()])(
  "%s with an invalid value in any field gets an error frame",
  async (type) => {
    const { sentCount, errorCodes } = await sendVariants(
      type,
      Object.values(INVALID_VALUES)
    )

    expect(errorCodes).toEqual(Array(sentCount).fill("invalid_input"))
  }
)

test.each(["message:send", "message:read"])(
  "%s with a boundary value causes no server error",
  async (type) => {
    const { errorCodes } = await sendVariants(type, BOUNDARY_VALUES)

    expect(errorCodes).not.toContain("internal_error")
  }
)

test.each([
  ["malformed JSON", '{"type":'],
  ["a JSON scalar", "null"],
  ["binary data", Buffer.from([0xff, 0x00])],
])("a frame of %s gets an error frame", async (_name, data) => {
  const { client } = await openSupportChat(server)

  client.socket.send(data)

  expect(await client.waitForFrame("error")).toEqual({
    type: "error",
    code: "invalid_input",
  })
})
