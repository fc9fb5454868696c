import { millisecondsInHour } from "date-fns/constants"
import { expect, test } from "vitest"
import { openSupportChat } from "../support/chat"
import { connectSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { signInOwner } from "../support/users"

const server = await startSuiteServer()

test.each(["", "not-a-token"])(
  "token %j closes the socket with 4401 and no frame",
  async (token) => {
    const client = connectSocket(server, token)

    expect(await client.closeCode).toBe(4401)
    expect(client.frames).toEqual([])
  }
)

test("signing out closes the session's socket with 4401", async () => {
  const { customer, client } = await openSupportChat(server)

  await customer.call("signOut", {
    body: { refreshToken: customer.tokens.refreshToken },
  })

  expect(await client.closeCode).toBe(4401)
})

test("an expired token closes the socket with 4401", async () => {
  const { client, threadId } = await openSupportChat(server)
  server.clock.advanceTime(millisecondsInHour)

  client.sendFrame({ type: "message:read", threadId })

  expect(await client.closeCode).toBe(4401)
})

test("a renewed token keeps the socket usable", async () => {
  const { customer, client, threadId } = await openSupportChat(server)
  server.clock.advanceTime(millisecondsInHour)

  client.sendFrame({
    type: "token:renew",
    token: await customer.getAccessToken(),
  })

  expect(await client.sendMessage({ threadId, text: "Hello" })).toMatchObject({
    type: "message:ack",
  })
})

test("renewing with another user's token closes the socket", async () => {
  const { client } = await openSupportChat(server)
  const owner = await signInOwner(server)

  client.sendFrame({ type: "token:renew", token: await owner.getAccessToken() })

  expect(await client.closeCode).toBe(4401)
})
