import { findLatestCode } from "../../../dev/sentMessage"
import {
  createImage,
  createPhonedInRequest,
  createQuoteLine,
  createRequest,
  REQUEST_FIELDS,
  sendQuote,
  uploadPhoto,
} from "../support/requests"
import {
  addTimeOff,
  bookVisit,
  finishVisit,
  offerSlots,
  updateVisit,
} from "../support/scheduling"
import {
  createCustomer,
  createPhoneNumber,
  createTechnician,
} from "../support/users"

const START = "2027-03-02T09:00"
const END = "2027-03-02T12:00"
const ADDRESS = { label: "Office", line: "Via Emilia 2", city: "Imola" }

/** Creates new people for one example, so that examples share no state. */
export async function createScenario(server, owner) {
  const [customer, technician] = await Promise.all([
    createCustomer(server),
    createTechnician(server, owner),
  ])
  return { server, owner, customer, technician }
}

const RECORD_FACTORIES = {
  address: ({ customer }) => customer.address,
  appointment: async ({ customer, technician }) =>
    bookVisit(technician, await createRequest(customer), START),
  customer: ({ customer }) => customer,
  async offeredRequest(scenario) {
    return { id: (await RECORD_FACTORIES.slot(scenario)).requestId }
  },
  phonedInRequest: ({ owner }) =>
    createPhonedInRequest(owner, createPhoneNumber()),
  photo: ({ customer }) => uploadPhoto(customer),
  quote: async ({ customer, owner }) =>
    sendQuote(owner, await createRequest(customer)),
  async reportedVisit(scenario) {
    const visit = await RECORD_FACTORIES.startedVisit(scenario)
    return finishVisit(scenario.technician, visit, {
      report: { workDone: "Replaced the breaker" },
    })
  },
  request: ({ customer }) => createRequest(customer),
  session: ({ customer }) => ({ id: customer.sessionId }),
  async slot({ customer, technician }) {
    const [slot] = await offerSlots(technician, await createRequest(customer), [
      START,
    ])
    return slot
  },
  async startedVisit({ customer, technician }) {
    const visit = await bookVisit(
      technician,
      await createRequest(customer),
      "now"
    )
    return updateVisit(technician, visit, { action: "start" })
  },
  technician: ({ technician }) => technician,
  thread: ({ customer }) => customer.call("getSupportThread"),
  timeOff: ({ owner, technician }) => addTimeOff(owner, technician, START, END),
}

function defineInput(input = {}) {
  return () => input
}

function targetRecord(recordName, body) {
  return async (scenario) => {
    const { id } = await RECORD_FACTORIES[recordName](scenario)
    return { params: { id }, body }
  }
}

/** For each route, a function from a scenario to a valid input about the scenario's customer. */
export const EXAMPLE_FACTORIES = {
  requestCode: () => ({ body: { phone: createPhoneNumber() } }),
  async verifyCode({ server }) {
    const phone = createPhoneNumber()
    await server.anonymous.call("requestCode", { body: { phone } })
    return { body: { phone, code: findLatestCode(server.texts, phone) } }
  },
  refreshSession: ({ customer }) => ({
    body: { refreshToken: customer.tokens.refreshToken },
  }),
  signOut: (scenario) => EXAMPLE_FACTORIES.refreshSession(scenario),

  getMe: defineInput(),
  updateMe: defineInput({ body: { language: "it" } }),
  deleteMe: defineInput(),
  async sendEmailCode({ server, customer }) {
    await customer.call("updateMe", {
      body: { email: `${customer.id}@example.com` },
    })
    server.clock.advanceTime(60_000)
    return {}
  },
  async confirmEmail(scenario) {
    const { server, customer } = scenario
    await customer.call(
      "sendEmailCode",
      await EXAMPLE_FACTORIES.sendEmailCode(scenario)
    )
    return {
      body: {
        code: findLatestCode(server.mails, `${customer.id}@example.com`),
      },
    }
  },
  listSessions: defineInput(),
  revokeSession: targetRecord("session"),
  exportMyData: defineInput(),
  listAddresses: defineInput(),
  createAddress: defineInput({ body: ADDRESS }),
  updateAddress: targetRecord("address", ADDRESS),
  deleteAddress: targetRecord("address"),
  eraseCustomer: targetRecord("customer"),
  listErasures: defineInput(),

  getHealth: defineInput(),
  getFirm: defineInput(),
  updateFirm: defineInput({ body: { taxNumber: "IT01234567890" } }),

  listStaff: defineInput(),
  addStaffMember: () => ({
    body: { phone: createPhoneNumber(), fullName: "Sara Neri" },
  }),
  updateStaffMember: targetRecord("technician", {
    weeklyHours: [{ weekday: 1, start: "08:00", end: "12:00" }],
  }),
  removeStaffMember: targetRecord("technician"),
  addTimeOff: targetRecord("technician", { start: START, end: END }),
  removeTimeOff: targetRecord("timeOff"),

  uploadPhoto: async () => ({
    file: new Blob([await createImage().jpeg().toBuffer()]),
  }),
  getPhoto: targetRecord("photo"),

  createRequest: ({ customer }) => ({
    body: {
      ...REQUEST_FIELDS,
      addressId: customer.address.id,
      preferredWindows: [{ start: START, end: END }],
    },
  }),
  listRequests: defineInput(),
  countRequests: defineInput(),
  getRequest: targetRecord("request"),
  setRequestStatus: targetRecord("request", { status: "cancelled" }),

  getOfficeDetail: targetRecord("request"),
  addPrivateNote: targetRecord("request", { text: "Dog in the garden" }),
  markRequestSeen: targetRecord("request"),
  setRequestUrgency: targetRecord("request", { isUrgent: true }),
  lookUpCustomer: ({ customer }) => ({ body: { phone: customer.phone } }),
  createPhonedInRequest: ({ customer }) => ({
    body: {
      ...REQUEST_FIELDS,
      phone: customer.phone,
      fullName: customer.fullName,
      address: ADDRESS,
    },
  }),
  correctCustomerPhone: (scenario) =>
    targetRecord("phonedInRequest", { phone: createPhoneNumber() })(scenario),

  sendQuote: targetRecord("request", {
    lines: [createQuoteLine("Labour", 4500)],
  }),
  acceptQuote: targetRecord("quote"),
  declineQuote: targetRecord("quote"),
  acceptQuoteByPhone: targetRecord("quote"),
  getQuotePdf: targetRecord("quote"),
  suggestQuoteLines: defineInput(),

  listSlots: targetRecord("offeredRequest"),
  offerSlots: targetRecord("request", {
    slots: [{ start: START, durationMin: 60 }],
  }),
  declineSlots: targetRecord("offeredRequest"),
  suggestSlots: targetRecord("request"),
  bookSlot: targetRecord("slot"),
  bookDirectly: (scenario) =>
    targetRecord("request", {
      start: START,
      durationMin: 60,
      technicianId: scenario.technician.id,
    })(scenario),
  listAppointments: defineInput(),
  getAppointment: targetRecord("appointment"),
  cancelAppointment: targetRecord("appointment"),
  async rescheduleAppointment(scenario) {
    const { id, updatedAt } = await RECORD_FACTORIES.appointment(scenario)
    return { params: { id }, body: { start: END, updatedAt } }
  },
  requestAnotherTime: targetRecord("appointment"),
  updateVisit: targetRecord("startedVisit", {
    action: "finish",
    outcome: "done",
    report: { signature: [[[1, 2]]] },
  }),
  getWorkReportPdf: targetRecord("reportedVisit"),
  getAgenda: defineInput({ query: { from: "2027-03-01" } }),

  listThreads: defineInput(),
  countThreads: defineInput(),
  getSupportThread: defineInput(),
  getThread: targetRecord("thread"),
  resolveThread: targetRecord("thread", { sequence: 1 }),
  listMessages: targetRecord("thread"),
}
