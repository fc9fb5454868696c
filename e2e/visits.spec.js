import { readFile } from "node:fs/promises"
import {
  createRequest,
  getRequest,
  REQUEST_FIELDS,
} from "../server/test/support/requests"
import {
  bookVisit,
  cancelVisit,
  finishVisit,
  getAppointment,
} from "../server/test/support/scheduling"
import { expect, test as baseTest } from "./support/fixtures"
import { createPhotoFile } from "./support/photos"

const TITLE_PATTERN = new RegExp(REQUEST_FIELDS.title)
const WORK_DONE = "Replaced the faulty breaker."

const test = baseTest.extend({
  appointment: async ({ customer, technician }, use) =>
    use(
      await bookVisit(
        technician,
        await createRequest(customer),
        "2027-03-01T09:00"
      )
    ),

  /** The technician's phone, on the screen of `appointment`. */
  async phone({ technician, appointment, openPhone }, use) {
    const phone = await openPhone({ user: technician })
    await openVisit(phone.page, appointment)
    await use(phone)
  },
})

function tapButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click()
}

async function openVisit(page, { technicianName }) {
  await page.getByRole("tab", { name: "Agenda" }).click()
  await page.getByRole("button", { name: `10:00, ${technicianName}` }).click()
  await expect(page.getByText(REQUEST_FIELDS.description)).toBeVisible()
}

async function writeReport(page) {
  await tapButton(page, "Start")
  await tapButton(page, "Finish")
  await page.getByRole("textbox", { name: "Work done" }).fill(WORK_DONE)
}

async function signReport(page) {
  await tapButton(page, "Add signature")
  const pad = page.getByRole("img", { name: "Signature pad" })
  await pad.dragTo(pad, {
    sourcePosition: { x: 30, y: 120 },
    targetPosition: { x: 250, y: 40 },
    steps: 10,
  })
  await tapButton(page, "Done")
}

test("a job finished offline, with a photo, reaches the customer after the reconnect", async ({
  phone,
  customer,
  appointment,
  openPhone,
}) => {
  const { page } = phone
  const { page: customerPage } = await openPhone({ user: customer })
  await customerPage.getByRole("button", { name: TITLE_PATTERN }).click()

  await phone.setOnline(false)
  await tapButton(page, "On my way")
  await tapButton(page, "Arriving in 15 min")
  await writeReport(page)
  await tapButton(page, "Add a photo")
  await phone.pickPhotos(page.getByRole("button", { name: "Take a photo" }), [
    await createPhotoFile(),
  ])
  await signReport(page)
  await expect(
    page.getByRole("button", { name: "Remove photo 1" })
  ).toBeVisible()
  await tapButton(page, "Finish visit")
  await phone.restartApp()
  await page.getByRole("tab", { name: "Agenda" }).click()
  await expect(page.getByText("Done · pending")).toBeVisible()

  await phone.setOnline(true)
  await expect(page.getByText("Done", { exact: true })).toBeVisible()
  await customerPage.getByRole("button", { name: /work report/i }).click()
  await expect(customerPage.getByText(WORK_DONE)).toBeVisible()
  await expect(
    customerPage.getByRole("button", { name: /photo 1 of 1/i })
  ).toBeVisible()
  const { report } = await getAppointment(customer, appointment)
  expect(report.signature.flat().length).toBeGreaterThan(1)
})

test("a report draft survives a restart", async ({ phone, appointment }) => {
  const { page } = phone
  await writeReport(page)
  await page.getByRole("radio", { name: "Return needed" }).click()
  await signReport(page)

  await phone.restartApp()
  await openVisit(page, appointment)
  await tapButton(page, "Finish")

  await expect(page.getByRole("textbox", { name: "Work done" })).toHaveValue(
    WORK_DONE
  )
  await expect(page.getByRole("radio", { name: "Return needed" })).toBeChecked()
  await expect(
    page.getByRole("button", { name: "Remove signature" })
  ).toBeVisible()
})

test("a report that the server refuses says why and keeps its text", async ({
  phone,
  customer,
  appointment,
}) => {
  const { page } = phone
  await phone.setOnline(false)
  await writeReport(page)
  await tapButton(page, "Finish visit")

  await cancelVisit(customer, appointment)
  await phone.setOnline(true)

  await expect(
    page.getByRole("alert").filter({ hasText: "Visit finished" })
  ).toContainText("This has changed in the meantime")
  await tapButton(page, "Edit")
  await expect(page.getByRole("textbox", { name: "Work done" })).toHaveValue(
    WORK_DONE
  )
})

test("No access cancels the visit with its reason", async ({
  phone: { page },
  owner,
  appointment,
}) => {
  await tapButton(page, "No access")
  await page.getByRole("radio", { name: "Nobody answered" }).click()
  await tapButton(page, "Report no access")

  await expect
    .poll(async () =>
      (await getRequest(owner, { id: appointment.requestId })).history.at(-1)
    )
    .toMatchObject({ kind: "visit_no_access", reason: "Nobody answered" })
})

test("a work report is saved as a PDF", async ({
  phone: { page },
  technician,
  appointment,
}) => {
  await finishVisit(technician, appointment, {
    report: { workDone: WORK_DONE },
  })
  await tapButton(page, "Work report")

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "Save as PDF"),
  ])
  expect(download.suggestedFilename()).toBe("work-report-1001-2027-03-01.pdf")
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/)
})
