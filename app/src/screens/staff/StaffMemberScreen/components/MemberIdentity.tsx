import { createStaffMemberSchema, LIMITS } from "@fusewell/contract"
import { FormTextField } from "components/FormTextField/FormTextField"
import { IconButton } from "components/IconButton/IconButton"
import { PersonHeader } from "components/PersonHeader/PersonHeader"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDisclosure } from "hooks/useDisclosure"
import { useZodForm } from "hooks/useZodForm"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import type { MemberUpdates } from "../useMemberUpdates"

const nameFormSchema = createStaffMemberSchema.pick({ fullName: true })

export function MemberIdentity({ member, updateMember }: MemberUpdates) {
  const { t } = useTranslation(["team", "profile", "common"])
  const sheet = useDisclosure()
  const form = useZodForm(nameFormSchema, {
    defaultValues: { fullName: member.fullName },
  })
  const rename = useAsyncAction(
    form.handleSubmit(async (changes) => {
      await updateMember(changes)
      sheet.close()
    })
  )

  return (
    <>
      <PersonHeader
        person={member}
        action={
          <IconButton
            icon={Pencil}
            size={18}
            label={t("member.rename")}
            onPress={sheet.open}
            className="-mr-3"
          />
        }
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("member.rename")}
        footer={
          <SubmitButton label={t("common:actions.save")} action={rename} />
        }
      >
        <FormTextField
          control={form.control}
          name="fullName"
          label={t("profile:details.fullName")}
          autoCapitalize="words"
          maxCharacters={LIMITS.fullName.max}
          className="pt-2"
        />
      </Sheet>
    </>
  )
}
