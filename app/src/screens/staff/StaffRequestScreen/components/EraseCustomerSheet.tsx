import type { Customer } from "@fusewell/contract"
import {
  DeletionConfirmField,
  isDeletionConfirmed,
} from "components/DeletionConfirmField/DeletionConfirmField"
import { IconNote } from "components/IconNote/IconNote"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useToast } from "hooks/useToast"
import Archive from "lucide-react-native/icons/archive"
import X from "lucide-react-native/icons/x"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useEraseCustomerMutation } from "services/api/accountApi"

export function EraseCustomerSheet({
  customer,
  isOpen,
  onClose,
}: OverlayControlProps & { customer: Customer }) {
  const { t } = useTranslation("office")
  const navigation = useAppNavigation()
  const { showToast } = useToast()
  const [eraseCustomer] = useEraseCustomerMutation()
  const [confirmation, setConfirmation] = useState("")

  const eraseAction = useAsyncAction(async () => {
    await eraseCustomer({ params: { id: customer.id } }).unwrap()
    navigation.popTo("Tabs")
    showToast({ title: t("erase.done") })
  })

  function closeSheet() {
    setConfirmation("")
    onClose()
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("erase.title")}
      subtitle={customer.fullName}
      footer={
        <SubmitButton
          label={t("erase.confirm")}
          action={eraseAction}
          disabled={!isDeletionConfirmed(confirmation)}
        />
      }
    >
      <Text tone="secondary">{t("erase.message")}</Text>
      <IconNote icon={X} text={t("erase.removed")} />
      <IconNote icon={Archive} iconTone="secondary" text={t("erase.kept")} />
      <DeletionConfirmField
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </Sheet>
  )
}
