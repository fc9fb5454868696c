import { FormPhoneField } from "components/FormPhoneField/FormPhoneField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { FormTextField } from "components/FormTextField/FormTextField"
import { Header } from "components/Header/Header"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useFirm } from "hooks/useFirm"
import { useToast } from "hooks/useToast"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useUpdateFirmMutation } from "services/api/firmApi"
import { useFirmForm } from "./useFirmForm"

export function FirmDetailsScreen({ navigation }: ScreenProps<"FirmDetails">) {
  const { t } = useTranslation(["team", "common"])
  const { showToast } = useToast()
  const [updateFirm] = useUpdateFirmMutation()
  const { control, formState, handleSubmit } = useFirmForm(useFirm())
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty)

  const save = useAsyncAction(
    handleSubmit(async (body) => {
      await updateFirm({ body }).unwrap()
      showToast({ title: t("firm.saved") })
      allowLeaving()
      navigation.goBack()
    })
  )

  return (
    <FormScreen
      header={<Header title={t("firm.title")} />}
      footer={
        <SubmitButton
          label={t("common:actions.save")}
          action={save}
          disabled={!formState.isDirty}
        />
      }
    >
      <Text role="heading" variant="section">
        {t("firm.documents")}
      </Text>
      <FormTextField
        control={control}
        name="name"
        label={t("firm.name")}
        autoCapitalize="words"
      />
      <FormTextField
        isOptional
        control={control}
        name="address"
        label={t("firm.address")}
        autoCapitalize="words"
      />
      <FormTextField
        isOptional
        control={control}
        name="taxNumber"
        label={t("firm.taxNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="vatBasisPoints"
        label={t("firm.vatRate")}
        hint={t("firm.vatRateHint")}
        inputMode="decimal"
        trailing={<Text tone="secondary">%</Text>}
      />
      <Text role="heading" variant="section" className="pt-3">
        {t("firm.phones")}
      </Text>
      <FormPhoneField
        control={control}
        name="supportPhone"
        label={t("firm.supportPhone")}
        hint={t("firm.supportPhoneHint")}
      />
      <FormPhoneField
        control={control}
        name="emergencyPhone"
        label={t("firm.emergencyPhone")}
        hint={t("firm.emergencyPhoneHint")}
      />
      <FormTextField
        control={control}
        name="publicEmergencyNumber"
        label={t("firm.publicEmergencyNumber")}
        hint={t("firm.publicEmergencyNumberHint")}
        inputMode="numeric"
      />
      {discardDialog}
    </FormScreen>
  )
}
