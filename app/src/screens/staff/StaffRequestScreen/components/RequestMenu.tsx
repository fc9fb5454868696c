import { canSetStatus, isOpenStatus } from "@fusewell/contract"
import {
  ActionSheet,
  type SheetAction,
} from "components/ActionSheet/ActionSheet"
import { IconButton } from "components/IconButton/IconButton"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useToast } from "hooks/useToast"
import type { LucideIcon } from "lucide-react-native"
import Ban from "lucide-react-native/icons/ban"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileText from "lucide-react-native/icons/file-text"
import Flag from "lucide-react-native/icons/flag"
import FlagOff from "lucide-react-native/icons/flag-off"
import Phone from "lucide-react-native/icons/phone"
import Play from "lucide-react-native/icons/play"
import UserX from "lucide-react-native/icons/user-x"
import { useTranslation } from "react-i18next"
import { useSetRequestUrgencyMutation } from "services/api/officeApi"
import { canMarkUrgent } from "utils/requestTiming"
import { useQuoteAction } from "../useQuoteAction"
import type { DialogName, RequestActionProps } from "../useRequestDialogs"

export function RequestMenu({ request, dialogs }: RequestActionProps) {
  const { t } = useTranslation(["office", "common", "requests"])
  const { isOwner } = useCurrentUser()
  const { showError } = useToast()
  const quoteAction = useQuoteAction(request)
  const [setRequestUrgency] = useSetRequestUrgencyMutation()
  const { id, status, isUrgent, customer } = request
  const isOpen = isOpenStatus(status)
  const hasCustomer = customer.phone !== null
  const canComplete = canSetStatus("staff", status, "completed")

  function createDialogAction(
    name: Exclude<DialogName, "menu" | "offerSlots" | "bookVisit">,
    icon: LucideIcon
  ): SheetAction {
    return {
      icon,
      label: t(`${name}.action`),
      isDestructive: name === "cancel" || name === "erase",
      onPress: () => dialogs.openDialog(name),
    }
  }

  const urgencyAction: SheetAction = {
    icon: isUrgent ? FlagOff : Flag,
    label: t(isUrgent ? "request.lowerUrgency" : "request.raiseUrgency"),
    onPress: () =>
      setRequestUrgency({ params: { id }, body: { isUrgent: !isUrgent } })
        .unwrap()
        .catch(showError),
  }

  const actions = [
    canSetStatus("staff", status, "in_progress") &&
      createDialogAction("start", Play),
    canComplete && createDialogAction("complete", CircleCheck),
    canComplete && createDialogAction("notCarriedOut", Ban),
    isOpen && { ...quoteAction, icon: FileText },
    isOpen && canMarkUrgent(request) && urgencyAction,
    hasCustomer &&
      !customer.hasSignedIn &&
      createDialogAction("correctPhone", Phone),
    canSetStatus("staff", status, "cancelled") &&
      createDialogAction("cancel", CircleX),
    hasCustomer && isOwner && createDialogAction("erase", UserX),
  ].filter((action) => action !== false)
  if (actions.length === 0) return null

  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="primary"
        label={t("common:actions.more")}
        onPress={() => dialogs.openDialog("menu")}
      />
      <ActionSheet
        {...dialogs.getDialogProps("menu")}
        title={t("requests:title", { number: request.number })}
        actions={actions}
      />
    </>
  )
}
