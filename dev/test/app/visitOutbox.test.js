import { projectVisit } from "services/outbox/projectVisit"
import { expect, test } from "vitest"
import {
  createImage,
  createRequest,
  getRequest,
} from "../../../server/test/support/requests"
import { bookVisit, cancelVisit } from "../../../server/test/support/scheduling"
import { startSuiteServer } from "../../../server/test/support/testServer"
import {
  createCustomer,
  createTechnician,
  signInOwner,
} from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const jpeg = await createImage().jpeg().toBuffer()

const FINISH = {
  action: "finish",
  outcome: "done",
  report: { workDone: "Replaced the breaker" },
}

async function launchOfflineTechnicianPhone() {
  const technician = await createTechnician(server, owner)
  const request = await createRequest(await createCustomer(server))
  const visit = await bookVisit(technician, request, "now")
  const phone = await launchPhone(server, technician)
  phone.setOnline(false)

  function sendUpdate(update, photos = []) {
    const ids = { appointmentId: visit.id, requestId: request.id }
    phone.enqueueItem({ kind: "visit", ...ids, update, photos })
  }
  return { phone, request, visit, sendUpdate }
}

test("a job finished offline reaches the server with its photo", async () => {
  const { phone, request, sendUpdate } = await launchOfflineTechnicianPhone()
  sendUpdate({ action: "start" })
  sendUpdate(FINISH, [await phone.pickPhoto(jpeg)])

  phone.setOnline(true)
  await phone.waitForEmptyOutbox()

  expect(await getRequest(owner, request)).toMatchObject({
    status: "completed",
    appointments: [{ report: { ...FINISH.report, photos: [{ width: 64 }] } }],
  })
})

test("pending updates show on the appointment", async () => {
  const { phone, visit, sendUpdate } = await launchOfflineTechnicianPhone()

  sendUpdate({ action: "start" })
  sendUpdate(FINISH)

  expect(projectVisit(visit, phone.outboxItems)).toMatchObject({
    status: "done",
    stage: "ended",
  })
})

test("a report for a visit cancelled meanwhile is kept, with the reason", async () => {
  const { phone, visit, sendUpdate } = await launchOfflineTechnicianPhone()
  sendUpdate(FINISH)
  await cancelVisit(owner, visit)

  phone.setOnline(true)

  await waitUntil(() => phone.outboxItems[0].errorCode)
  expect(phone.outboxItems).toMatchObject([
    { errorCode: "invalid_status", update: FINISH },
  ])
})
