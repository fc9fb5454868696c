import { expect, test } from "vitest"
import { composeMail } from "../../src/senders/composeMail"

const mail = composeMail(
  { name: "Rossi & <b>Figli</b>", supportPhone: "+390511234567" },
  {
    to: "anna@example.com",
    subject: "<b>Quote</b>",
    language: "en",
    blocks: [{ style: "body", text: "Ring <b>twice</b>" }],
  }
)

test("the text part ends with the firm's name and number", () => {
  expect(mail.text).toBe(
    "Ring <b>twice</b>\n\nRossi & <b>Figli</b> · +39 051 123 4567"
  )
})

test("the HTML part escapes every value", () => {
  expect(mail.html).toContain("Ring &lt;b&gt;twice&lt;/b&gt;")
  expect(mail.html).not.toContain("<b>")
})
