import { beforeEach } from "vitest"
import { createRequest, getRequest } from "../support/requests"
import { bookVisit } from "../support/scheduling"
import { START_TIME, startSuiteServer } from "../support/testServer"
import { createCustomer, createTechnician, signInOwner } from "../support/users"

/** Returns the firm's wall time on the day after `START_TIME`. */
export function getTuesdayTime(clockTime) {
  return `2027-03-02T${clockTime}`
}

/** Starts a server whose clock is reset before each test. Tests stay apart by having their own technicians. */
export async function startSchedulingSuite() {
  const server = await startSuiteServer()
  const owner = await signInOwner(server)
  beforeEach(() => server.clock.setTime(START_TIME))

  async function createCustomerRequest(fields) {
    const customer = await createCustomer(server)
    return { customer, request: await createRequest(customer, fields) }
  }

  async function createJob(fields) {
    return {
      ...(await createCustomerRequest(fields)),
      technician: await createTechnician(server, owner),
    }
  }

  async function createBookedJob(start = getTuesdayTime("09:00"), fields) {
    const job = await createJob()
    return {
      ...job,
      appointment: await bookVisit(job.technician, job.request, start, fields),
    }
  }

  async function listEvents(request, kind) {
    const { history } = await getRequest(owner, request)
    return history.filter((event) => event.kind === kind)
  }

  return {
    server,
    owner,
    createCustomerRequest,
    createJob,
    createBookedJob,
    listEvents,
  }
}
