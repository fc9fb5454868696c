import { formatPhone } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { ContactFields } from "components/ContactFields/ContactFields"
import {
  contactSchema,
  toContactInput,
} from "components/ContactFields/contactSchema"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Header } from "components/Header/Header"
import { Icon } from "components/Icon/Icon"
import { StatusLine } from "components/StatusLine/StatusLine"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { TextField } from "components/TextField/TextField"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useToast } from "hooks/useToast"
import { useZodForm } from "hooks/useZodForm"
import Lock from "lucide-react-native/icons/lock"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useUpdateMeMutation } from "services/api/accountApi"
import { EmailCodeSheet } from "./components/EmailCodeSheet"
import { useEmailCode } from "./useEmailCode"

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">) {
  const { t } = useTranslation(["profile", "common"])
  const { showToast } = useToast()
  const user = useCurrentUser()
  const [updateMe] = useUpdateMeMutation()
  const emailCode = useEmailCode()
  const form = useZodForm(contactSchema, {
    defaultValues: toContactInput(user),
  })
  const { isDirty, dirtyFields } = form.formState
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty)
  const hasSavedEmail = user.email !== null && !dirtyFields.email

  const save = useAsyncAction(
    form.handleSubmit(async (body) => {
      const savedUser = await updateMe({ body }).unwrap()
      form.reset(toContactInput(savedUser))
      if (savedUser.email && savedUser.email !== user.email) {
        return emailCode.sendCode()
      }
      showToast({ title: t("details.saved") })
      allowLeaving()
      navigation.goBack()
    })
  )

  return (
    <FormScreen
      header={<Header title={t("details.title")} />}
      contentClassName="gap-6 px-4 py-5"
      footer={
        <SubmitButton
          label={t("common:actions.save")}
          action={save}
          disabled={!isDirty}
        />
      }
    >
      <ContactFields form={form} />
      {hasSavedEmail && user.isEmailConfirmed && (
        <StatusLine tone="good" text={t("email.confirmed")} className="-mt-4" />
      )}
      {hasSavedEmail && !user.isEmailConfirmed && (
        <Banner
          tone="waiting"
          title={t("email.unconfirmed")}
          message={t("email.unconfirmedMessage")}
          action={{
            label: t("email.confirm"),
            onPress: emailCode.sendCode,
            isBusy: emailCode.isSending,
          }}
          className="-mt-3"
        />
      )}
      <TextField
        readOnly
        label={t("details.phone")}
        value={formatPhone(user.phone)}
        hint={t("details.phoneHint")}
        trailing={<Icon icon={Lock} tone="secondary" size={16} />}
      />
      <EmailCodeSheet {...emailCode} />
      {discardDialog}
    </FormScreen>
  )
}
