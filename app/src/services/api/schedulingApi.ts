import type { Appointment, RouteInput, Slot } from "@fusewell/contract"
import type { AppThunk } from "store/types"
import { getWeekStart } from "utils/wallTime"
import { api } from "./api"
import { createScreenQueryHook } from "./createScreenQueryHook"
import { defineList, defineMutation, defineQuery } from "./defineEndpoint"
import { createRowUpdate, replaceItem } from "./paging"
import { updateRequest } from "./requestApi"
import { getRequestTags, type Tag } from "./tags"

/** The agenda's arguments for the week, from Monday, that holds `date`. The prefetched entry has the same ones. */
export function getWeekAgendaArgs(date: string): RouteInput<"getAgenda"> {
  return { query: { from: getWeekStart(date) } }
}

function getScheduleTags(): Tag[] {
  return ["Schedule"]
}

function storeAppointment(appointment: Appointment): AppThunk {
  return (dispatch, getState) => {
    const { selectEntriesForEndpoint, updateQueryData } = schedulingApi.util
    const state = getState()
    const args = { params: { id: appointment.id } }

    dispatch(updateQueryData("getAppointment", args, () => appointment))
    dispatch(
      updateRequest(appointment.requestId, ({ appointments }) => {
        if (!replaceItem(appointments, appointment)) {
          appointments.unshift(appointment)
        }
      })
    )
    for (const list of selectEntriesForEndpoint(state, "listAppointments")) {
      const update = createRowUpdate(list.data, appointment)
      dispatch(updateQueryData("listAppointments", list.originalArgs, update))
    }
    for (const agenda of selectEntriesForEndpoint(state, "getAgenda")) {
      dispatch(
        updateQueryData("getAgenda", agenda.originalArgs, (draft) => {
          replaceItem(draft.appointments, appointment)
        })
      )
    }
  }
}

function storeOffer(requestId: string, slots: Slot[]): AppThunk {
  return updateRequest(requestId, (request) => {
    request.slots = slots
    request.hasOpenOffer = true
  })
}

function closeOffer(requestId: string): AppThunk {
  return updateRequest(requestId, (request) => {
    request.hasOpenOffer = false
  })
}

function storeBooking(appointment: Appointment): AppThunk {
  return (dispatch) => {
    dispatch(storeAppointment(appointment))
    dispatch(closeOffer(appointment.requestId))
  }
}

const appointmentReplyOptions = {
  invalidates: (_args: unknown, appointment?: Appointment) =>
    getRequestTags(appointment?.requestId),
  storeReply: storeAppointment,
}

const bookingOptions = { ...appointmentReplyOptions, storeReply: storeBooking }

export const schedulingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSlots: defineQuery(build, "listSlots", { provides: getScheduleTags }),
    offerSlots: defineMutation(build, "offerSlots", {
      invalidates: ({ params }) => getRequestTags(params.id),
      storeReply: ({ items }, { params }) => storeOffer(params.id, items),
    }),
    declineSlots: defineMutation(build, "declineSlots", {
      invalidates: ({ params }) => getRequestTags(params.id),
      storeReply: (_reply, { params }) => closeOffer(params.id),
    }),
    suggestSlots: defineQuery(build, "suggestSlots", {
      provides: getScheduleTags,
      keepUnusedDataFor: 0,
    }),
    bookSlot: defineMutation(build, "bookSlot", bookingOptions),
    bookDirectly: defineMutation(build, "bookDirectly", bookingOptions),
    // One person's visits are few, and the time-off check reads all of them.
    listAppointments: defineList(
      build,
      "listAppointments",
      "Schedule",
      Infinity
    ),
    getAppointment: defineQuery(build, "getAppointment", {
      provides: getScheduleTags,
    }),
    cancelAppointment: defineMutation(
      build,
      "cancelAppointment",
      appointmentReplyOptions
    ),
    rescheduleAppointment: defineMutation(
      build,
      "rescheduleAppointment",
      appointmentReplyOptions
    ),
    requestAnotherTime: defineMutation(
      build,
      "requestAnotherTime",
      appointmentReplyOptions
    ),
    /** Screens send visit updates through the outbox. */
    updateVisit: defineMutation(build, "updateVisit", appointmentReplyOptions),
    getAgenda: defineQuery(build, "getAgenda", { provides: getScheduleTags }),
  }),
})

export const {
  useListSlotsQuery,
  useOfferSlotsMutation,
  useDeclineSlotsMutation,
  useSuggestSlotsQuery,
  useBookSlotMutation,
  useBookDirectlyMutation,
  useListAppointmentsInfiniteQuery,
  useGetAppointmentQuery,
  useCancelAppointmentMutation,
  useRescheduleAppointmentMutation,
  useRequestAnotherTimeMutation,
} = schedulingApi

export const useGetAgendaQuery = createScreenQueryHook(
  schedulingApi.useGetAgendaQuery
)
