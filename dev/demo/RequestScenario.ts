import type { RequestDetail, RouteInput } from "@fusewell/contract"
import { addMinutes } from "date-fns/addMinutes"
import type { DemoUsers, StaffKey } from "./accounts"
import { CUSTOMERS, type CustomerKey, type DemoCustomer } from "./customers"
import { drawSignature, type PictureName } from "./pictures"
import type { Timeline } from "./Timeline"
import type { Demo, RequestFields, Visit, VisitResult } from "./types"

const TRAVEL_TIME_MIN = 25
const WRAP_UP_TIME_MIN = 10

/** Scripts one request's history. Each action adds a step at the time that `setTime` and its siblings chose. */
export class RequestScenario {
  readonly #timeline: Timeline
  readonly #users: DemoUsers
  #time: Date
  #visit?: Visit
  /** Filled in as the steps run. */
  readonly #ids = {
    request: "",
    customer: "",
    thread: "",
    quote: "",
    slot: "",
    appointment: "",
  }

  constructor({ timeline, users }: Demo) {
    this.#timeline = timeline
    this.#users = users
    this.#time = timeline.getMinutesAgo(0)
  }

  get #customer() {
    const customer = Object.values(this.#users).find(
      ({ id }) => id === this.#ids.customer
    )
    if (!customer) {
      throw new Error(`Customer ${this.#ids.customer} is not signed in`)
    }
    return customer
  }

  #getParams(record: "request" | "quote" | "slot" | "appointment") {
    return { id: this.#ids[record] }
  }

  #addStep(run: () => Promise<unknown>) {
    this.#timeline.addStep(this.#time, run)
    return this
  }

  #storeIds({ id, userId, threadId }: RequestDetail) {
    Object.assign(this.#ids, {
      request: id,
      customer: userId,
      thread: threadId,
    })
  }

  #createSlot({ technician, day, time, durationMin }: Visit) {
    const start = this.#timeline.getWorkdayTime(day, time).toISOString()
    return { start, durationMin, technicianId: this.#users[technician].id }
  }

  setTime(day: number, time: string) {
    this.#time = this.#timeline.getWorkdayTime(day, time)
    return this
  }

  setMinutesAgo(minutes: number) {
    this.#time = this.#timeline.getMinutesAgo(minutes)
    return this
  }

  waitMinutes(minutes: number) {
    this.#time = addMinutes(this.#time, minutes)
    return this
  }

  submitRequest(
    customerKey: CustomerKey,
    { picture, ...fields }: RequestFields
  ) {
    const customer = this.#users[customerKey]
    const { siteType = "residential" }: DemoCustomer = CUSTOMERS[customerKey]
    return this.#addStep(async () => {
      const addresses = await customer.call("listAddresses")
      const photoIds = picture && [await customer.uploadPicture(picture)]
      const body = {
        ...fields,
        siteType,
        photoIds,
        addressId: addresses.items[0]?.id,
      }
      this.#storeIds(await customer.call("createRequest", { body }))
    })
  }

  phoneInRequest(body: RouteInput<"createPhonedInRequest">["body"]) {
    return this.#addStep(async () => {
      this.#storeIds(
        await this.#users.owner.call("createPhonedInRequest", { body })
      )
    })
  }

  markSeen() {
    return this.#addStep(() =>
      this.#users.owner.call("markRequestSeen", {
        params: this.#getParams("request"),
      })
    )
  }

  addNote(text: string) {
    return this.#addStep(() =>
      this.#users.owner.call("addPrivateNote", {
        params: this.#getParams("request"),
        body: { text },
      })
    )
  }

  sendMessage(
    sender: CustomerKey | StaffKey,
    text: string,
    picture?: PictureName
  ) {
    return this.#addStep(() =>
      this.#users[sender].sendMessage(this.#ids.thread, { text, picture })
    )
  }

  readMessages(reader: CustomerKey) {
    return this.#addStep(() => this.#users[reader].readThread(this.#ids.thread))
  }

  cancelRequest(reason: string) {
    return this.#addStep(() =>
      this.#customer.call("setRequestStatus", {
        params: this.#getParams("request"),
        body: { status: "cancelled", reason },
      })
    )
  }

  sendQuote(body: RouteInput<"sendQuote">["body"]) {
    return this.#addStep(async () => {
      const params = this.#getParams("request")
      const quote = await this.#users.owner.call("sendQuote", { params, body })
      this.#ids.quote = quote.id
    })
  }

  acceptQuote() {
    return this.#addStep(() =>
      this.#customer.call("acceptQuote", { params: this.#getParams("quote") })
    )
  }

  acceptQuoteByPhone() {
    return this.#addStep(() =>
      this.#users.owner.call("acceptQuoteByPhone", {
        params: this.#getParams("quote"),
      })
    )
  }

  declineQuote(reason: string) {
    return this.#addStep(() =>
      this.#customer.call("declineQuote", {
        params: this.#getParams("quote"),
        body: { reason },
      })
    )
  }

  offerSlots(...visits: Visit[]) {
    this.#visit = visits[0]
    const slots = visits.map((visit) => this.#createSlot(visit))
    return this.#addStep(async () => {
      const offer = await this.#users.owner.call("offerSlots", {
        params: this.#getParams("request"),
        body: { slots },
      })
      this.#ids.slot = offer.items[0]?.id ?? ""
    })
  }

  bookFirstSlot() {
    return this.#addStep(async () => {
      const { id } = await this.#customer.call("bookSlot", {
        params: this.#getParams("slot"),
        body: {},
      })
      this.#ids.appointment = id
    })
  }

  bookDirectly(visit: Visit) {
    this.#visit = visit
    return this.#addStep(async () => {
      const { id } = await this.#users.owner.call("bookDirectly", {
        params: this.#getParams("request"),
        body: this.#createSlot(visit),
      })
      this.#ids.appointment = id
    })
  }

  requestAnotherTime(reason: string) {
    return this.#addStep(() =>
      this.#customer.call("requestAnotherTime", {
        params: this.#getParams("appointment"),
        body: { reason },
      })
    )
  }

  /** Sets off for the booked visit, starts it on time and finishes it with a signed report. */
  carryOutVisit({ outcome = "done", picture, ...texts }: VisitResult) {
    if (!this.#visit) throw new Error("carryOutVisit needs a booked visit")
    const { day, time, durationMin } = this.#visit
    const technician = this.#users[this.#visit.technician]
    const updateVisit = (body: RouteInput<"updateVisit">["body"]) =>
      technician.call("updateVisit", {
        params: this.#getParams("appointment"),
        body,
      })

    return this.setTime(day, time)
      .waitMinutes(-TRAVEL_TIME_MIN)
      .#addStep(() =>
        updateVisit({ action: "on_way", etaMin: TRAVEL_TIME_MIN })
      )
      .waitMinutes(TRAVEL_TIME_MIN)
      .#addStep(() => updateVisit({ action: "start" }))
      .waitMinutes(durationMin - WRAP_UP_TIME_MIN)
      .#addStep(async () => {
        const photoIds = picture && [await technician.uploadPicture(picture)]
        const report = { ...texts, photoIds, signature: drawSignature() }
        await updateVisit({ action: "finish", outcome, report })
      })
  }
}
