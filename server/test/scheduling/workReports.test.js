import { describe, expect, test } from "vitest"
import { uploadPhoto } from "../support/requests"
import { finishVisit, getAppointment } from "../support/scheduling"
import { createCustomer } from "../support/users"
import { startSchedulingSuite } from "./suite"

const { server, createBookedJob } = await startSchedulingSuite()
const REPORT_FIELDS = {
  workDone: "Sostituito l’interruttore: ora è tutto a norma.",
  parts: "1 × RCBO 16 A",
  signature: [
    [
      [10, 200],
      [120, 40],
      [300, 220],
    ],
    [[400, 100]],
  ],
}

async function createReportedJob() {
  const job = await createBookedJob()
  const photo = await uploadPhoto(job.technician)
  await finishVisit(job.technician, job.appointment, {
    report: { ...REPORT_FIELDS, photoIds: [photo.id] },
  })
  return { ...job, photo }
}

function downloadPdf(user, appointment) {
  return user.send("getWorkReportPdf", { params: { id: appointment.id } })
}

describe("a work report", () => {
  test("reaches the customer whole", async () => {
    const { customer, appointment, photo } = await createReportedJob()
    const { report } = await getAppointment(customer, appointment)
    expect(report).toEqual({
      ...REPORT_FIELDS,
      photos: [photo],
      createdAt: "2027-03-01T07:00:00.000Z",
    })
  })

  test("lets the customer download its photos", async () => {
    const { customer, photo } = await createReportedJob()
    const { status } = await customer.send("getPhoto", {
      params: { id: photo.id },
    })
    expect(status).toBe(200)
  })

  test("is not stored when it is blank", async () => {
    const { technician, appointment } = await createBookedJob()
    const { report } = await finishVisit(technician, appointment, {
      report: { workDone: "  " },
    })
    expect(report).toBeNull()
  })

  test("with someone else's photo leaves the visit unchanged", async () => {
    const { customer, technician, appointment } = await createBookedJob()
    const photo = await uploadPhoto(customer)
    await expect(
      finishVisit(technician, appointment, { report: { photoIds: [photo.id] } })
    ).rejects.toThrow("photo_not_found")
    expect(await getAppointment(technician, appointment)).toEqual(appointment)
  })
})

describe("the work report's PDF", () => {
  test("embeds the photos", async () => {
    const { customer, appointment } = await createReportedJob()
    const { body } = await downloadPdf(customer, appointment)
    expect(Buffer.from(body).toString("latin1")).toMatch(/^%PDF-.*\/DCTDecode/s)
  })

  test("is named in the reader's language", async () => {
    const { customer, request, appointment } = await createReportedJob()
    await customer.call("updateMe", { body: { language: "it" } })
    const { headers } = await downloadPdf(customer, appointment)
    expect(headers.get("content-disposition")).toContain(
      `rapporto-${request.number}-2027-03-02.pdf`
    )
  })

  test("answers 404 to another customer", async () => {
    const { appointment } = await createReportedJob()
    expect(
      (await downloadPdf(await createCustomer(server), appointment)).status
    ).toBe(404)
  })

  test("answers 404 for a visit without a report", async () => {
    const { customer, appointment } = await createBookedJob()
    expect((await downloadPdf(customer, appointment)).status).toBe(404)
  })
})
