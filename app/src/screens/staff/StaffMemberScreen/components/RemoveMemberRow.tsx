import type { StaffMember } from "@fusewell/contract"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { MenuRow } from "components/MenuRow/MenuRow"
import { useDisclosure } from "hooks/useDisclosure"
import { useToast } from "hooks/useToast"
import UserRoundMinus from "lucide-react-native/icons/user-round-minus"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useRemoveStaffMemberMutation } from "services/api/staffApi"

export function RemoveMemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation("team", { keyPrefix: "member" })
  const navigation = useAppNavigation()
  const { showToast } = useToast()
  const dialog = useDisclosure()
  const [removeStaffMember] = useRemoveStaffMemberMutation()
  const { id, fullName: name } = member

  async function removeMember() {
    await removeStaffMember({ params: { id } }).unwrap()
    showToast({ title: t("removed", { name }) })
    navigation.goBack()
  }

  return (
    <>
      <MenuRow
        isDestructive
        hasDivider={false}
        icon={UserRoundMinus}
        label={t("remove")}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t("removeTitle", { name })}
        message={t("removeMessage")}
        confirmLabel={t("remove")}
        onConfirm={removeMember}
      />
    </>
  )
}
