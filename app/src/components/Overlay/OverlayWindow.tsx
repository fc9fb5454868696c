import type { ReactNode } from "react"
import { Modal, Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

interface OverlayWindowProps {
  label: string
  onRequestClose: () => void
  children: ReactNode
}

/**
 * On iOS, `Modal` presents a view controller, and a second presentation (a dialog,
 * the photo picker) fails while the first is open or closing.
 */
export function OverlayWindow({
  label,
  onRequestClose,
  children,
}: OverlayWindowProps) {
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    )
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  )
}
