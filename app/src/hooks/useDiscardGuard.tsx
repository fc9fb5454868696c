import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

/**
 * Asks before the screen closes with unsaved changes. Render `discardDialog`, and
 * call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLeavingAllowedRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  function allowLeaving() {
    isLeavingAllowedRef.current = true
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("actions.discard")}
      cancelLabel={t("discard.keepEditing")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )

  return { discardDialog, allowLeaving }
}
