import type { RequestDetail } from "@fusewell/contract"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { useCallback, useState } from "react"

export type DialogName =
  | "menu"
  | "offerSlots"
  | "bookVisit"
  | "start"
  | "complete"
  | "notCarriedOut"
  | "cancel"
  | "correctPhone"
  | "erase"

/** Tracks which of the screen's sheets and dialogs is open. */
export function useRequestDialogs() {
  const [openName, setOpenName] = useState<DialogName | null>(null)
  return {
    openDialog: useCallback((name: DialogName) => setOpenName(name), []),
    getDialogProps: (name: DialogName): OverlayControlProps => ({
      isOpen: openName === name,
      onClose: () =>
        setOpenName((current) => (current === name ? null : current)),
    }),
  }
}

export interface RequestActionProps {
  request: RequestDetail
  dialogs: ReturnType<typeof useRequestDialogs>
}
