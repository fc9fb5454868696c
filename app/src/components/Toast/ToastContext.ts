import type { LucideIcon } from "lucide-react-native"
import { createContext } from "react"
import type { StatusTone } from "theme/tones"

export interface ToastOptions {
  title: string
  body?: string
  /** Defaults to `good`, or to `active` when the toast is tappable. */
  tone?: StatusTone
  icon?: LucideIcon
  onPress?: () => void
}

export interface ToastActions {
  showToast(options: ToastOptions): void
  hideToast(): void
  /** Makes `viewportId` the viewport that draws toasts. Returns the unregister function. */
  registerViewport(viewportId: string): () => void
}

interface ToastState {
  toast: ToastOptions | null
  activeViewportId?: string
}

export const ToastActionsContext = createContext<ToastActions | null>(null)
export const ToastStateContext = createContext<ToastState>({ toast: null })
