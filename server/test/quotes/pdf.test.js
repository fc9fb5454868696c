import { LIMITS } from "@fusewell/contract"
import PDFDocument from "pdfkit"
import { expect, test, vi } from "vitest"
import { createQuoteLine, createRequest, sendQuote } from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server, "Nicolò D’Angelo")
await customer.call("updateMe", { body: { language: "it" } })
await owner.call("updateMe", { body: { language: "en" } })
await owner.call("updateFirm", {
  body: { address: "Via Emilia 12, Bologna", taxNumber: "IT01234567890" },
})
const request = await createRequest(customer)

/** Embedded fonts encode text as glyph ids, so it is recorded as it is written. */
async function downloadPdf(user, quote) {
  const textSpy = vi.spyOn(PDFDocument.prototype, "text")
  const reply = await user.send("getQuotePdf", { params: { id: quote.id } })
  const lines = textSpy.mock.calls.flatMap(([text]) => text.split("\n"))
  textSpy.mockRestore()
  return { ...reply, lines }
}

test("a quote downloads as a named PDF with Montserrat embedded", async () => {
  const quote = await sendQuote(owner, request)
  const { headers, body } = await downloadPdf(owner, quote)

  expect(headers.get("content-disposition")).toContain(
    `quote-${request.number}-${quote.revision}.pdf`
  )
  expect(Buffer.from(body).toString("latin1")).toMatch(/^%PDF-.*Montserrat/s)
})

test("the PDF has the firm's details, the customer and the total", async () => {
  const { lines } = await downloadPdf(owner, await sendQuote(owner, request))

  expect(lines).toEqual(
    expect.arrayContaining([
      "Rossi Impianti",
      "Via Emilia 12, Bologna",
      "VAT no. IT01234567890",
      "Nicolò D’Angelo",
      "€250.00",
    ])
  )
})

test("the PDF is in the reader's language", async () => {
  const { lines } = await downloadPdf(customer, await sendQuote(owner, request))

  expect(lines).toEqual(
    expect.arrayContaining(["PREVENTIVO", "31 marzo 2027", "250,00\u00a0€"])
  )
})

test("the longest quote has every line and a header on each page", async () => {
  const quoteLines = Array.from({ length: LIMITS.maxQuoteLines }, (_, index) =>
    createQuoteLine(`Part ${index}`, 100)
  )
  const { lines } = await downloadPdf(
    owner,
    await sendQuote(owner, request, { lines: quoteLines })
  )
  const pageCount = lines.filter((line) => /^\d+ \/ \d+$/.test(line)).length

  expect(lines.filter((line) => line.startsWith("Part "))).toHaveLength(
    LIMITS.maxQuoteLines
  )
  expect(pageCount).toBeGreaterThan(1)
  expect(lines.filter((line) => line === "DESCRIPTION")).toHaveLength(pageCount)
})

test("a replaced quote says so", async () => {
  const quote = await sendQuote(owner, request)
  await sendQuote(owner, request)

  expect((await downloadPdf(owner, quote)).lines).toContain(
    "Replaced by a newer quote"
  )
})

test("emoji, which the font lacks, are left out", async () => {
  const quote = await sendQuote(owner, request, {
    amountCents: 100,
    notes: "Daikin® unit👍🏽",
  })

  expect((await downloadPdf(owner, quote)).lines).toContain("Daikin® unit")
})
