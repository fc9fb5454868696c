import {
  addressFieldsSchema,
  fullNameSchema,
  parsePhone,
  phoneSchema,
  postalAddressSchema,
  requestFieldsSchema,
} from "@fusewell/contract"
import { skipToken } from "@reduxjs/toolkit/query"
import { EMPTY_ADDRESS } from "components/AddressFields/AddressFields"
import { useZodForm } from "hooks/useZodForm"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useLookUpCustomerQuery } from "services/api/officeApi"
import * as z from "zod"

const callSchema = requestFieldsSchema
  .pick({
    type: true,
    area: true,
    siteType: true,
    title: true,
    description: true,
    isUrgent: true,
    preferredWindows: true,
  })
  .extend({ phone: phoneSchema })

/** A field that a known customer's data replaces is hidden, so it is not validated. */
function createFormSchema(hasKnownName: boolean, hasSavedAddress: boolean) {
  return callSchema.extend({
    fullName: hasKnownName ? z.string() : fullNameSchema,
    address: hasSavedAddress ? postalAddressSchema : addressFieldsSchema,
  })
}

/** The form of a phoned-in request, which looks the caller up once their number is valid. */
export function usePhonedInForm() {
  const { t } = useTranslation()
  const [phone, setPhone] = useState<string | null>(null)
  const lookup = useLookUpCustomerQuery(phone ? { body: { phone } } : skipToken)
  const knownName = lookup.currentData?.customer?.fullName ?? ""
  const savedAddresses = lookup.currentData?.addresses ?? []

  // Null chooses the typed address; any unknown id falls back to the default one.
  const [chosenAddressId, chooseAddressId] = useState<string | null>()
  const savedAddress =
    chosenAddressId === null
      ? undefined
      : (savedAddresses.find(({ id }) => id === chosenAddressId) ??
        savedAddresses[0])

  const form = useZodForm(
    createFormSchema(knownName !== "", savedAddress !== undefined),
    {
      defaultValues: {
        phone: "",
        fullName: "",
        address: { ...EMPTY_ADDRESS, label: t("address.defaultLabel") },
        type: "intervention",
        area: "electrical",
        siteType: "residential",
        title: "",
        description: "",
        isUrgent: false,
        preferredWindows: [],
      },
    }
  )

  const { subscribe } = form
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name === "phone") setPhone(parsePhone(values.phone))
          // An address typed before the caller is recognized must not give way to a saved one.
          if (name === "address.line" && values.address.line !== "") {
            chooseAddressId(null)
          }
        },
      }),
    [subscribe]
  )

  return {
    form,
    phone,
    lookup,
    knownName,
    savedAddresses,
    savedAddress,
    chooseAddressId,
  }
}

export type PhonedInForm = ReturnType<typeof usePhonedInForm>
