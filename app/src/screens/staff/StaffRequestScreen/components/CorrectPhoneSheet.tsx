import {
  formatPhone,
  parsePhone,
  routes,
  type RequestDetail,
} from "@fusewell/contract"
import { skipToken } from "@reduxjs/toolkit/query"
import { Banner } from "components/Banner/Banner"
import { FormPhoneField } from "components/FormPhoneField/FormPhoneField"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useToast } from "hooks/useToast"
import { useZodForm } from "hooks/useZodForm"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useCorrectCustomerPhoneMutation,
  useLookUpCustomerQuery,
} from "services/api/officeApi"

export function CorrectPhoneSheet({
  request,
  isOpen,
  onClose,
}: OverlayControlProps & { request: RequestDetail }) {
  const { t } = useTranslation("office")
  const { showToast } = useToast()
  const [correctCustomerPhone] = useCorrectCustomerPhoneMutation()
  const { control, handleSubmit } = useZodForm(
    routes.correctCustomerPhone.body,
    {
      values: { phone: request.customer.phone ?? "" },
    }
  )
  const phone = parsePhone(useWatch({ control, name: "phone" }))
  const isOtherPhone = phone !== null && phone !== request.customer.phone
  const knownCustomer = useLookUpCustomerQuery(
    isOtherPhone ? { body: { phone } } : skipToken
  ).currentData?.customer

  const saveAction = useAsyncAction(
    handleSubmit(async (body) => {
      await correctCustomerPhone({ params: { id: request.id }, body }).unwrap()
      onClose()
      showToast({
        title: t("correctPhone.saved"),
        body: formatPhone(body.phone),
      })
    })
  )

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("correctPhone.action")}
      footer={
        <SubmitButton label={t("correctPhone.confirm")} action={saveAction} />
      }
    >
      <FormPhoneField
        control={control}
        name="phone"
        label={t("phonedIn.phone")}
        hint={t("correctPhone.hint")}
        autoComplete="off"
      />
      {knownCustomer && (
        <Banner
          tone="waiting"
          message={t("correctPhone.moves", { name: knownCustomer.fullName })}
        />
      )}
    </Sheet>
  )
}
