import type { DeviceSession } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { RowLabel } from "components/MenuRow/RowLabel"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useToast } from "hooks/useToast"
import Smartphone from "lucide-react-native/icons/smartphone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRevokeSessionMutation } from "services/api/accountApi"

export function SessionRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation("profile")
  const { formatInstant } = useFormat()
  const { showToast } = useToast()
  const dialog = useDisclosure()
  const [revokeSession] = useRevokeSessionMutation()
  const device = session.deviceName || t("sessions.unnamed")
  const time = formatInstant(session.lastUsedAt, {
    isInline: true,
    style: "short",
  })

  async function signOutDevice() {
    await revokeSession({ params: { id: session.id } }).unwrap()
    showToast({ title: t("sessions.signedOut") })
  }

  return (
    <View className="min-h-16 flex-row items-center gap-3.5 border-b border-hairline py-2">
      <RowLabel
        icon={Smartphone}
        label={device}
        description={
          session.isCurrent
            ? t("sessions.current")
            : t("sessions.lastUsed", { time })
        }
      />
      {!session.isCurrent && (
        <Button
          variant="text"
          size="compact"
          label={t("signOut.label")}
          aria-label={t("sessions.signOutDevice", { device })}
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t("sessions.confirmTitle", { device })}
        message={t("sessions.confirmMessage")}
        confirmLabel={t("signOut.label")}
        onConfirm={signOutDevice}
      />
    </View>
  )
}
