import { createStaffMemberSchema, LIMITS } from "@fusewell/contract"
import { FormPhoneField } from "components/FormPhoneField/FormPhoneField"
import { FormTextField } from "components/FormTextField/FormTextField"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { TradeChips } from "components/TradeChips/TradeChips"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useToast } from "hooks/useToast"
import { useZodForm } from "hooks/useZodForm"
import { useAppNavigation } from "navigation/useAppNavigation"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useAddStaffMemberMutation } from "services/api/staffApi"

const memberFormSchema = createStaffMemberSchema
  .pick({ fullName: true, phone: true, trades: true })
  .required()

export function AddMemberSheet({ isOpen, onClose }: OverlayControlProps) {
  const { t } = useTranslation(["team", "profile"])
  const navigation = useAppNavigation()
  const { showToast } = useToast()
  const [addStaffMember] = useAddStaffMemberMutation()
  const withClientId = useClientId()
  const form = useZodForm(memberFormSchema, {
    defaultValues: { fullName: "", phone: "", trades: [] },
  })

  const addMember = useAsyncAction(
    form.handleSubmit(async (values) => {
      const member = await withClientId(values, (body) =>
        addStaffMember({ body }).unwrap()
      )
      onClose()
      form.reset()
      showToast({ title: t("add.added", { name: member.fullName }) })
      navigation.navigate("StaffMember", { staffId: member.id })
    })
  )

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("add.title")}
      contentClassName="gap-5 px-4 pb-4 pt-2"
      footer={<SubmitButton label={t("add.confirm")} action={addMember} />}
    >
      <FormTextField
        control={form.control}
        name="fullName"
        label={t("profile:details.fullName")}
        autoCapitalize="words"
        autoCorrect={false}
        maxCharacters={LIMITS.fullName.max}
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t("profile:details.phone")}
        hint={t("add.phoneHint")}
      />
      <Controller
        control={form.control}
        name="trades"
        render={({ field }) => (
          <TradeChips value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  )
}
