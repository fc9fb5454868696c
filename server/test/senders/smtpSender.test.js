import { inspect } from "node:util"
import { expect, test } from "vitest"
import { createSenders } from "../../src/senders/createSenders"
import {
  createSmtpSender,
  getSmtpConnectionOptions,
} from "../../src/senders/smtpSender"
import { startSmtpServer } from "../support/smtpServer"

const FROM = "Rossi Impianti <office@example.com>"
const MAIL = {
  to: "anna@example.com",
  subject: "Preventivo",
  text: "Il preventivo è pronto",
}

function sendMail(url, fields, timeoutMs) {
  return createSmtpSender({ url, from: FROM }, timeoutMs).sendMail({
    ...MAIL,
    ...fields,
  })
}

test("a mail arrives with a UTF-8 text part and an HTML part", async () => {
  const { address, mails } = await startSmtpServer()
  await sendMail(`smtp://${address}`, { html: "<p>Pronto</p>" })

  expect(mails).toMatchObject([
    { from: "office@example.com", recipients: [MAIL.to] },
  ])
  expect(mails[0].source).toMatch(
    /text\/plain; charset=utf-8.*preventivo =C3=A8 pronto.*text\/html.*<p>Pronto<\/p>/s
  )
})

test("a line break in the subject adds no header", async () => {
  const { address, mails } = await startSmtpServer()
  await sendMail(`smtp://${address}`, {
    subject: "Quote\r\nBcc: other@example.com",
  })

  expect(mails[0].recipients).toEqual([MAIL.to])
  expect(mails[0].source).not.toMatch(/^Bcc:/m)
})

test("a percent-encoded login is decoded", async () => {
  const { address, mails } = await startSmtpServer({
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: [username, password] }),
  })
  await sendMail(`smtp://office%40example.com:p%2Fss@${address}`)

  expect(mails[0].user).toEqual(["office@example.com", "p/ss"])
})

test("a refused recipient gives a code without the address", async () => {
  const { address } = await startSmtpServer({
    onRcptTo: (recipient, _session, callback) =>
      callback(new Error(`Unknown user ${recipient.address}`)),
  })
  const error = await sendMail(`smtp://${address}`).catch((reason) => reason)

  expect(error.code).toBe("mail_status_550")
  expect(inspect(error)).not.toContain(MAIL.to)
})

test("a silent mail server times out", async () => {
  const { address } = await startSmtpServer({ onConnect() {} })
  await expect(sendMail(`smtp://${address}`, {}, 50)).rejects.toMatchObject({
    code: "mail_timeout",
  })
})

test("an untrusted certificate is refused", async () => {
  const { address } = await startSmtpServer({ secure: true })
  await expect(sendMail(`smtps://${address}`)).rejects.toMatchObject({
    code: "mail_unreachable",
  })
})

test.each([
  ["smtp://mail.example.com", true],
  ["smtp://mail.example.com?ignoreTLS=true", true],
  ["smtp://localhost:25", false],
  ["smtp://[::1]:25", false],
])("%s requires TLS: %s", (url, expected) => {
  expect(getSmtpConnectionOptions(url)).toMatchObject({
    requireTLS: expected,
    ignoreTLS: !expected,
  })
})

test("mail-to-SMS addresses the number and sends the bare text", async () => {
  const { address, mails } = await startSmtpServer()
  const { smsSender } = createSenders({
    smsAddressTemplate: "{number}@sms.example.com",
    smtp: { url: `smtp://${address}`, from: FROM },
  })
  await smsSender.sendSms({ to: "+393931234567", text: "Marco is on his way" })

  expect(mails[0].recipients).toEqual(["393931234567@sms.example.com"])
  expect(mails[0].source).toMatch(/\r\n\r\nMarco is on his way\s*$/)
})
