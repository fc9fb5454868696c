import { inspect } from "node:util"
import fc from "fast-check"
import { beforeEach, expect, test } from "vitest"
import {
  GATEWAY_PASSWORD,
  startSmsGateway,
} from "../../../dev/server/smsGateway"
import { createKannelSender } from "../../src/senders/kannelSender"

const MESSAGE = { to: "+393931234567", text: "Il preventivo è pronto" }

let gateway
beforeEach(async () => {
  gateway = await startSmsGateway()
  return gateway.close
})

function sendText(text = MESSAGE.text) {
  return createKannelSender(gateway.url).sendSms({ ...MESSAGE, text })
}

test("the call keeps the address's own parameters and the number's plus", async () => {
  await createKannelSender(`${gateway.url}&from=Rossi`).sendSms(MESSAGE)
  expect(gateway.texts).toMatchObject([
    { ...MESSAGE, username: "fusewell", from: "Rossi", charset: "UTF-8" },
  ])
})

test("any text arrives unchanged", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async (text) => {
      await sendText(text)
      expect(gateway.texts.at(-1)).toMatchObject({ to: MESSAGE.to, text })
    }),
    { seed: 1, numRuns: 40, examples: [["1+1 &to=+390000000 #100%"]] }
  )
})

test.each([
  ["Nicolò è lì: 250 € [IVA]", "0"],
  ["È pronto", "2"],
  ["D’Angelo", "2"],
  ["`Łukasz` 🔧", "2"],
])("%s is sent with coding %s", async (text, expected) => {
  await sendText(text)
  expect(gateway.texts[0].coding).toBe(expected)
})

test("a message that the gateway only queued counts as sent", async () => {
  gateway.sendReply = (response) =>
    response.writeHead(202).end("3: Queued for later delivery")
  await expect(sendText()).resolves.toBeUndefined()
})

test("a wrong login fails with the status", async () => {
  const sender = createKannelSender(`${gateway.url}-wrong`)
  await expect(sender.sendSms(MESSAGE)).rejects.toMatchObject({
    code: "sms_status_403",
  })
})

test("a redirect is not followed", async () => {
  gateway.sendReply = (response) =>
    response.writeHead(302, { location: gateway.url }).end()

  await expect(sendText()).rejects.toMatchObject({ code: "sms_status_302" })
  expect(gateway.texts).toHaveLength(1)
})

test("a silent gateway times out", async () => {
  gateway.sendReply = () => {}
  const sender = createKannelSender(gateway.url, 50)

  await expect(sender.sendSms(MESSAGE)).rejects.toMatchObject({
    code: "sms_timeout",
  })
})

test("a dropped connection gives a code, and neither the login nor the message", async () => {
  gateway.sendReply = (response) => response.destroy()
  const error = await sendText().catch((reason) => reason)

  expect(error.code).toBe("sms_unreachable")
  expect(inspect(error)).not.toMatch(
    new RegExp(`${GATEWAY_PASSWORD}|3931234567|preventivo`)
  )
})
