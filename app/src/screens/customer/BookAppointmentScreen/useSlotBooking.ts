import type { RequestDetail } from "@fusewell/contract"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useNow } from "hooks/useNow"
import { useState } from "react"
import { toApiError } from "services/api/ApiError"
import { useBookSlotMutation } from "services/api/schedulingApi"
import { findConfirmedVisit, listBookableSlots } from "utils/scheduling"

export function useSlotBooking(request: RequestDetail) {
  const [bookSlot] = useBookSlotMutation()
  const withClientId = useClientId()
  const bookableSlots = listBookableSlots(request, useNow())
  // Only the user changes the choice, so that a live update cannot make a tap confirm another time.
  const [chosenId, setChosenId] = useState(
    (bookableSlots.find(({ isPreferred }) => isPreferred) ?? bookableSlots[0])
      ?.id
  )

  const action = useAsyncAction(async () => {
    if (!chosenId) return
    await withClientId({ id: chosenId }, ({ id, clientId }) =>
      bookSlot({ params: { id }, body: { clientId } }).unwrap()
    )
  })

  function chooseSlot(slotId: string) {
    if (action.isBusy) return
    action.clearError()
    setChosenId(slotId)
  }

  // Read from the request and not from the reply, which may have been lost.
  const visit = findConfirmedVisit(request)
  const bookedAppointmentId =
    visit && visit.slotId === chosenId ? visit.id : undefined
  const wasRefused =
    action.error !== null &&
    toApiError(action.error).code === "slot_unavailable"
  const chosenSlot = wasRefused
    ? undefined
    : bookableSlots.find(({ id }) => id === chosenId)
  const isConfirming = action.isBusy || bookedAppointmentId !== undefined

  return {
    bookableSlots,
    chosenSlot: isConfirming
      ? request.slots.find(({ id }) => id === chosenId)
      : chosenSlot,
    chooseSlot,
    isChoiceLost: chosenId !== undefined && !chosenSlot && !isConfirming,
    bookedAppointmentId,
    confirmAction: {
      ...action,
      isBusy: isConfirming,
      error: chosenSlot ? action.error : null,
    },
  }
}

export type SlotBooking = ReturnType<typeof useSlotBooking>
