import { addressFieldsSchema } from "@fusewell/contract"
import { EMPTY_ADDRESS } from "components/AddressFields/AddressFields"
import {
  contactSchema,
  toContactInput,
} from "components/ContactFields/contactSchema"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSaveAddress } from "hooks/useSaveAddress"
import { useZodForm } from "hooks/useZodForm"
import { useTranslation } from "react-i18next"
import {
  useListAddressesQuery,
  useUpdateMeMutation,
} from "services/api/accountApi"

const setupSchema = contactSchema.extend({
  address: addressFieldsSchema.optional(),
})

export function useProfileSetup() {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const needsAddress = user.role === "customer"
  // An interrupted setup or a phoned-in job may have saved an address already.
  const savedAddress = useListAddressesQuery(undefined, { skip: !needsAddress })
    .data?.items[0]
  const saveAddress = useSaveAddress(savedAddress?.id)
  const [updateMe] = useUpdateMeMutation()

  const initialAddress = savedAddress ?? {
    ...EMPTY_ADDRESS,
    label: t("address.defaultLabel"),
  }
  const form = useZodForm(setupSchema, {
    values: {
      ...toContactInput(user),
      address: needsAddress ? initialAddress : undefined,
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })

  // Saving the name ends the setup, so the address is saved first.
  const save = useAsyncAction(
    form.handleSubmit(async ({ address, ...contact }) => {
      if (address) await saveAddress({ ...address, isDefault: true })
      await updateMe({ body: contact }).unwrap()
    })
  )

  return { form, needsAddress, save }
}
