import { addressFieldsSchema } from "@fusewell/contract"
import {
  AddressFields,
  EMPTY_ADDRESS,
} from "components/AddressFields/AddressFields"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Header } from "components/Header/Header"
import { IconButton } from "components/IconButton/IconButton"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useDisclosure } from "hooks/useDisclosure"
import { useSaveAddress } from "hooks/useSaveAddress"
import { useToast } from "hooks/useToast"
import { useZodForm } from "hooks/useZodForm"
import Trash from "lucide-react-native/icons/trash"
import type { ScreenProps } from "navigation/types"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useDeleteAddressMutation,
  useListAddressesQuery,
} from "services/api/accountApi"
import * as z from "zod"

const addressFormSchema = z.object({ address: addressFieldsSchema })

export function EditAddressScreen({
  navigation,
  route,
}: ScreenProps<"EditAddress">) {
  const { addressId } = route.params
  const { t } = useTranslation("profile", { keyPrefix: "addresses" })
  const { showToast } = useToast()
  const deleteDialog = useDisclosure()
  const addresses = useListAddressesQuery().data?.items
  const saveAddress = useSaveAddress(addressId)
  const [deleteAddress] = useDeleteAddressMutation()

  const initialAddress = addresses?.find(({ id }) => id === addressId) ?? {
    ...EMPTY_ADDRESS,
    isDefault: addresses?.length === 0,
  }
  const form = useZodForm(addressFormSchema, {
    defaultValues: { address: initialAddress },
  })
  const { discardDialog, allowLeaving } = useDiscardGuard(
    form.formState.isDirty
  )

  function closeScreen(toastTitle: string) {
    showToast({ title: toastTitle })
    allowLeaving()
    navigation.goBack()
  }

  const save = useAsyncAction(
    form.handleSubmit(async ({ address }) => {
      await saveAddress(address)
      closeScreen(t("saved"))
    })
  )

  return (
    <FormScreen
      header={
        <Header
          title={t(addressId ? "editTitle" : "newTitle")}
          action={
            addressId ? (
              <IconButton
                icon={Trash}
                size={20}
                tone="secondary"
                label={t("delete")}
                onPress={deleteDialog.open}
              />
            ) : null
          }
        />
      }
      contentClassName="gap-3 px-4 py-5"
      footer={<SubmitButton label={t("save")} action={save} />}
    >
      <AddressFields form={form} />
      <Controller
        control={form.control}
        name="address.isDefault"
        render={({ field }) => (
          <SwitchRow
            label={t("useAsDefault")}
            description={t("useAsDefaultHint")}
            disabled={initialAddress.isDefault}
            value={Boolean(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      {addressId ? (
        <ConfirmDialog
          isOpen={deleteDialog.isOpen}
          onClose={deleteDialog.close}
          title={t("deleteTitle", { label: initialAddress.label })}
          message={t("deleteMessage")}
          confirmLabel={t("delete")}
          onConfirm={async () => {
            await deleteAddress({ params: { id: addressId } }).unwrap()
            closeScreen(t("deleted"))
          }}
        />
      ) : null}
      {discardDialog}
    </FormScreen>
  )
}
