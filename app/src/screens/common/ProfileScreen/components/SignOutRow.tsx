import { Banner } from "components/Banner/Banner"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { MenuRow } from "components/MenuRow/MenuRow"
import { useDisclosure } from "hooks/useDisclosure"
import { useSession } from "hooks/useSession"
import { useUnsentCount } from "hooks/useUnsentCount"
import LogOut from "lucide-react-native/icons/log-out"
import { useTranslation } from "react-i18next"

function UnsentWarning() {
  const { t } = useTranslation("profile")
  const count = useUnsentCount()
  if (count === 0) return null
  return <Banner tone="waiting" message={t("signOut.unsent", { count })} />
}

export function SignOutRow() {
  const { t } = useTranslation("profile")
  const dialog = useDisclosure()
  const { signOut } = useSession()
  return (
    <>
      <MenuRow
        isDestructive
        hasDivider={false}
        icon={LogOut}
        label={t("signOut.label")}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.label")}
        onConfirm={signOut}
      >
        <UnsentWarning />
      </ConfirmDialog>
    </>
  )
}
