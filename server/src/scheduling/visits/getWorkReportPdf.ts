import {
  formatSignaturePath,
  SIGNATURE_CANVAS,
  type Appointment,
  type ParsedRouteInput,
  type Signature,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import { createFormats } from "../../documents/formats"
import type { Fact, PdfWriter } from "../../documents/PdfWriter"
import { renderPdf } from "../../documents/renderPdf"
import { COLORS, PAGE } from "../../documents/style"
import { formatFirmDate } from "../../firm/firmTime"
import { requireRecord } from "../../http/ApiError"
import type { FileReply } from "../../http/handlers"
import { getTranslator } from "../../locales/i18n"
import { readPhotoFile } from "../../photos/photoFiles"
import { getAppointment } from "../appointments/readAppointments"

const PHOTOS_PER_ROW = 3
const PHOTO_GAP = 8
const PHOTO_WIDTH =
  (PAGE.contentWidth - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW
const PHOTO_HEIGHT = 0.75 * PHOTO_WIDTH
const SIGNATURE_SCALE = 0.25
const SIGNATURE_HEIGHT = SIGNATURE_SCALE * SIGNATURE_CANVAS.height
const SIGNER_NAME_HEIGHT = 24

function listFacts(
  { actor: { language }, firm }: UserContext,
  appointment: Appointment
): Fact[] {
  const t = getTranslator(language, "workReport")
  const { request, technicianName, outcome, start } = appointment
  const { formatDate } = createFormats(language, firm.currency)
  return [
    {
      label: t("customer"),
      lines: [
        request.customerName,
        request.address?.line ?? "",
        request.address?.city ?? "",
      ],
    },
    {
      label: t("visit"),
      lines: [formatDate(start.slice(0, 10)), start.slice(11, 16)],
    },
    {
      label: t("technician"),
      lines: [technicianName, outcome ? t(`outcomes.${outcome}`) : ""],
    },
  ]
}

/** Photos are evidence, so each is fitted into its frame and never cropped. */
function addPhotos(writer: PdfWriter, label: string, images: Buffer[]) {
  const { document } = writer
  writer.addLabel(label, PHOTO_HEIGHT)
  for (let rowStart = 0; rowStart < images.length; rowStart += PHOTOS_PER_ROW) {
    writer.ensureSpace(PHOTO_HEIGHT)
    const top = document.y
    images
      .slice(rowStart, rowStart + PHOTOS_PER_ROW)
      .forEach((image, columnIndex) => {
        const left = PAGE.margins.left + columnIndex * (PHOTO_WIDTH + PHOTO_GAP)
        document.save()
        document.roundedRect(left, top, PHOTO_WIDTH, PHOTO_HEIGHT, 6).clip()
        document
          .rect(left, top, PHOTO_WIDTH, PHOTO_HEIGHT)
          .fill(COLORS.hairline)
        document.image(image, left, top, {
          fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
          align: "center",
          valign: "center",
        })
        document.restore()
      })
    document.y = top + PHOTO_HEIGHT + PHOTO_GAP
  }
}

function addSignature(
  writer: PdfWriter,
  label: string,
  signature: Signature,
  signerName: string
) {
  const { document } = writer
  writer.addLabel(label, SIGNATURE_HEIGHT + SIGNER_NAME_HEIGHT)
  document
    .save()
    .translate(PAGE.margins.left, document.y)
    .scale(SIGNATURE_SCALE)
    .path(formatSignaturePath(signature))
    .lineWidth(4)
    .lineCap("round")
    .lineJoin("round")
    .stroke(COLORS.text)
    .restore()
  writer.addSpace(SIGNATURE_HEIGHT)
  document
    .rect(
      PAGE.margins.left,
      document.y,
      SIGNATURE_SCALE * SIGNATURE_CANVAS.width,
      0.5
    )
    .fill(COLORS.secondary)
  writer.addSpace(6)
  writer.addText(signerName, "detail")
}

export async function getWorkReportPdf(
  context: UserContext,
  { params }: ParsedRouteInput<"getWorkReportPdf">
): Promise<FileReply> {
  const t = getTranslator(context.actor.language, "workReport")
  const appointment = await getAppointment(context, context.db, params.id)
  const report = requireRecord(appointment.report ?? undefined, "Work report")
  const { number, title, customerName } = appointment.request
  const images = await Promise.all(
    report.photos.map(({ storageKey }) =>
      readPhotoFile(context.photoDirectory, storageKey, "full")
    )
  )

  const heading = { title: t("title"), reference: `#${number}`, subject: title }
  const content = await renderPdf(context, heading, (writer) => {
    writer.addFacts(listFacts(context, appointment))
    writer.addSection(t("workDone"), report.workDone)
    writer.addSection(t("parts"), report.parts)
    if (report.signature) {
      addSignature(writer, t("signature"), report.signature, customerName)
    }
    if (images.length > 0) addPhotos(writer, t("photos"), images)
  })
  return {
    content,
    fileName: t("fileName", {
      number,
      date: formatFirmDate(appointment.start, context.firm.timeZone),
    }),
  }
}
