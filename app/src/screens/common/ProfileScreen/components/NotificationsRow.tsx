import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useToast } from "hooks/useToast"
import Bell from "lucide-react-native/icons/bell"
import { useTranslation } from "react-i18next"
import { useUpdateMeMutation } from "services/api/accountApi"

export function NotificationsRow() {
  const { t } = useTranslation("profile")
  const { showError } = useToast()
  const user = useCurrentUser()
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation()
  const pendingValue = isLoading ? originalArgs?.body.pushEnabled : undefined

  return (
    <SwitchRow
      hasDivider
      icon={Bell}
      label={t("notifications.label")}
      description={t(`notifications.${user.role}`)}
      value={pendingValue ?? user.pushEnabled}
      onChange={(pushEnabled) =>
        updateMe({ body: { pushEnabled } }).unwrap().catch(showError)
      }
    />
  )
}
