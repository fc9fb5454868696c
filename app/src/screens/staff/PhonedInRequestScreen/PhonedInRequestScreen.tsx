import { formatPhone } from "@fusewell/contract"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Header } from "components/Header/Header"
import { ProblemFields } from "components/RequestFields/ProblemFields"
import { SiteTypeField } from "components/RequestFields/SiteTypeField"
import { TimingFields } from "components/RequestFields/TimingFields"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useDisclosure } from "hooks/useDisclosure"
import type { ScreenProps } from "navigation/types"
import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useCreatePhonedInRequestMutation } from "services/api/officeApi"
import { getApplicableTiming } from "utils/requestTiming"
import { CallerAddress } from "./components/CallerAddress"
import { CallerFields } from "./components/CallerFields"
import { usePhonedInForm } from "./usePhonedInForm"

export function PhonedInRequestScreen({
  navigation,
}: ScreenProps<"PhonedInRequest">) {
  const { t } = useTranslation("office")
  const call = usePhonedInForm()
  const { form, phone, knownName, savedAddress } = call
  const { discardDialog, allowLeaving } = useDiscardGuard(
    form.formState.isDirty
  )
  const numberDialog = useDisclosure()
  const withClientId = useClientId()
  const [createPhonedInRequest] = useCreatePhonedInRequestMutation()

  const createRequest = form.handleSubmit(async ({ address, ...values }) => {
    const fields = {
      ...values,
      ...getApplicableTiming(values),
      ...(savedAddress ? { addressId: savedAddress.id } : { address }),
      fullName: knownName || values.fullName,
    }
    const request = await withClientId(fields, (body) =>
      createPhonedInRequest({ body }).unwrap()
    )
    allowLeaving()
    navigation.replace("RequestDetail", { requestId: request.id })
  })
  // A known customer's name on the screen already confirms the number.
  const submitAction = useAsyncAction(
    knownName ? createRequest : form.handleSubmit(numberDialog.open)
  )

  return (
    <FormScreen
      header={<Header title={t("phonedIn.title")} />}
      footer={
        <SubmitButton label={t("phonedIn.create")} action={submitAction} />
      }
    >
      <CallerFields call={call} />
      <CallerAddress call={call} />
      <Text role="heading" variant="section" className="pt-3">
        {t("phonedIn.job")}
      </Text>
      <FormProvider {...form}>
        <ProblemFields />
        <SiteTypeField />
        <TimingFields />
      </FormProvider>
      <ConfirmDialog
        isOpen={numberDialog.isOpen}
        onClose={numberDialog.close}
        title={formatPhone(phone ?? "")}
        message={t("phonedIn.confirmNumber")}
        confirmLabel={t("phonedIn.numberIsRight")}
        cancelLabel={t("phonedIn.changeNumber")}
        onConfirm={createRequest}
      />
      {discardDialog}
    </FormScreen>
  )
}
