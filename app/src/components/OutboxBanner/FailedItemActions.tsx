import clsx from "clsx"
import { Button } from "components/Button/Button"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { useDisclosure } from "hooks/useDisclosure"
import { useOutbox } from "hooks/useOutbox"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface FailedItemActionsProps {
  clientId: string
  onEdit?: () => void
  className?: string
}

export function FailedItemActions({
  clientId,
  onEdit,
  className,
}: FailedItemActionsProps) {
  const { t } = useTranslation(["common", "sync"])
  const { retryItem, discardItem } = useOutbox()
  const discardDialog = useDisclosure()
  const actions = [
    { label: t("actions.retry"), onPress: () => retryItem(clientId) },
    ...(onEdit ? [{ label: t("actions.edit"), onPress: onEdit }] : []),
    { label: t("actions.discard"), onPress: discardDialog.open },
  ]
  return (
    <View className={clsx("max-w-full flex-row flex-wrap gap-x-5", className)}>
      {actions.map((action) => (
        <Button key={action.label} variant="text" size="compact" {...action} />
      ))}
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        title={t("sync:outbox.discardTitle")}
        message={t("sync:outbox.discardMessage")}
        confirmLabel={t("actions.discard")}
        onConfirm={() => discardItem(clientId)}
      />
    </View>
  )
}
