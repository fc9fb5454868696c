import { formatPhone, type Language } from "@fusewell/contract"
import escapeHtml from "escape-html"
import { COLORS } from "../documents/style"
import type { FirmRecord } from "../firm/queries"
import type { Mail } from "./types"

const BLOCK_STYLES = {
  heading: "font-size:24px;font-weight:700;line-height:1.25",
  body: "font-size:16px",
  callout: `padding:16px;border-radius:12px;background:${COLORS.accentTint};font-size:16px;font-weight:700`,
  highlight: `padding:16px;border-radius:12px;background:${COLORS.accentTint};font-size:28px;font-weight:700;text-align:center`,
  footnote: `font-size:13px;color:${COLORS.secondary}`,
}

export interface MailContent {
  to: string
  subject: string
  language: Language
  /** Paragraphs of plain text. */
  blocks: { style: keyof typeof BLOCK_STYLES; text: string }[]
}

/** Lays `blocks` out as a text part and an HTML part, between the firm's name and its number. */
export function composeMail(
  firm: Pick<FirmRecord, "name" | "supportPhone">,
  { to, subject, language, blocks }: MailContent
): Mail {
  const signature = `${firm.name} · ${formatPhone(firm.supportPhone)}`
  const signedBlocks = blocks.concat({ style: "footnote", text: signature })
  const paragraphs = signedBlocks.map(
    ({ style, text }) =>
      `<p style="margin:16px 0;${BLOCK_STYLES[style]}">${escapeHtml(text)}</p>`
  )

  return {
    to,
    subject,
    text: signedBlocks.map(({ text }) => text).join("\n\n"),
    html: `<!doctype html>
<html lang="${language}">
<head><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;background:white">
<div style="max-width:480px;margin:0 auto;padding:24px;color:${COLORS.text};font-family:Montserrat,Helvetica,Arial,sans-serif;line-height:1.5">
<p style="margin:0;padding-bottom:16px;border-bottom:1px solid ${COLORS.hairline};color:${COLORS.accent};font-size:18px;font-weight:700">${escapeHtml(firm.name)}</p>
${paragraphs.join("\n")}
</div>
</body>
</html>`,
  }
}
