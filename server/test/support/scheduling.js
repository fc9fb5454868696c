const DEFAULT_DURATION_MIN = 60

/** Offers one slot for each of `starts`, and resolves with the slots, soonest first. */
export async function offerSlots(staff, request, starts, fields = {}) {
  const slots = starts.map((start) => ({
    start,
    durationMin: DEFAULT_DURATION_MIN,
    ...fields,
  }))
  const { items } = await staff.call("offerSlots", {
    params: { id: request.id },
    body: { slots },
  })
  return items
}

export function bookSlot(customer, slot, body = {}) {
  return customer.call("bookSlot", { params: { id: slot.id }, body })
}

export function bookVisit(staff, request, start, fields = {}) {
  return staff.call("bookDirectly", {
    params: { id: request.id },
    body: { start, durationMin: DEFAULT_DURATION_MIN, ...fields },
  })
}

export function getAppointment(user, appointment) {
  return user.call("getAppointment", { params: { id: appointment.id } })
}

export function rescheduleVisit(staff, { id, start, updatedAt }, changes) {
  return staff.call("rescheduleAppointment", {
    params: { id },
    body: { start, updatedAt, ...changes },
  })
}

export function cancelVisit(user, appointment, body = {}) {
  return user.call("cancelAppointment", {
    params: { id: appointment.id },
    body,
  })
}

export function requestAnotherTime(customer, appointment, body = {}) {
  return customer.call("requestAnotherTime", {
    params: { id: appointment.id },
    body,
  })
}

export function updateVisit(staff, appointment, body) {
  return staff.call("updateVisit", { params: { id: appointment.id }, body })
}

export function finishVisit(staff, appointment, fields = {}) {
  return updateVisit(staff, appointment, {
    action: "finish",
    outcome: "done",
    ...fields,
  })
}

export function addTimeOff(owner, technician, start, end) {
  return owner.call("addTimeOff", {
    params: { id: technician.id },
    body: { start, end },
  })
}
