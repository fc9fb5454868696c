import type { Address } from "@fusewell/contract"
import { useServices } from "hooks/useServices"
import { useEffect, useRef, useState } from "react"
import { useWatch } from "react-hook-form"
import { hasTypedAddress } from "services/drafts/requestDraft"
import type { RequestForm } from "./useRequestForm"

type LocationState = "idle" | "locating" | "denied" | "unavailable"

export type Site = ReturnType<typeof useSite>

/** Where the job is: a saved address or a new one, the device's position, or both. */
export function useSite(
  form: RequestForm,
  addresses: Address[] | undefined,
  onLocationFailure: () => void
) {
  const { location } = useServices()
  const { control, setValue, getValues, clearErrors } = form
  const [addressId, isNewAddress, coordinates] = useWatch({
    control,
    name: ["addressId", "isNewAddress", "coordinates"],
  })
  const [locationState, setLocationState] = useState<LocationState>("idle")
  const toggleCountRef = useRef(0)
  const defaultAddressId = addresses?.find(({ isDefault }) => isDefault)?.id
  const isEmpty = addressId === null && !isNewAddress && coordinates === null

  useEffect(() => {
    if (!isEmpty || !defaultAddressId) return
    setValue("addressId", defaultAddressId)
    clearErrors("addressId")
  }, [isEmpty, defaultAddressId, setValue, clearErrors])

  function selectAddress(nextAddressId: string | null) {
    setValue("addressId", nextAddressId)
    setValue("isNewAddress", false)
    clearErrors(["addressId", "address"])
  }

  function startNewAddress() {
    setValue("isNewAddress", true)
    setValue("addressId", null)
    clearErrors("addressId")
  }

  async function toggleLocation(isEnabled: boolean) {
    const toggleCount = ++toggleCountRef.current
    setValue("coordinates", null)
    setLocationState(isEnabled ? "locating" : "idle")
    if (!isEnabled) return

    const result = await location
      .getCurrentLocation()
      .catch(() => ({ kind: "unavailable" }) as const)
    if (toggleCount !== toggleCountRef.current) return
    if (result.kind !== "located") {
      setLocationState(result.kind)
      if (getValues("addressId") === null) startNewAddress()
      onLocationFailure()
      return
    }

    setLocationState("idle")
    setValue("coordinates", result.coordinates)
    clearErrors("addressId")
    // The preselected address would send the technician to the wrong site.
    const draft = getValues()
    const isAddressChosen = draft.isNewAddress
      ? hasTypedAddress(draft)
      : addresses?.some(
          ({ id, isDefault }) => id === draft.addressId && !isDefault
        )
    if (!isAddressChosen) selectAddress(null)
  }

  return {
    addresses,
    addressId,
    savedAddress: addresses?.find(({ id }) => id === addressId),
    isNewAddress,
    hasCoordinates: coordinates !== null,
    locationState,
    selectAddress,
    startNewAddress,
    toggleLocation,
  }
}
