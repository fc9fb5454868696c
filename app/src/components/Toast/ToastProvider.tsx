import { useEffect, useMemo, useState, type PropsWithChildren } from "react"
import { AccessibilityInfo } from "react-native"
import {
  ToastActionsContext,
  ToastStateContext,
  type ToastActions,
  type ToastOptions,
} from "./ToastContext"
import { ToastViewport } from "./ToastViewport"

const TOAST_DURATION_MS = 5000

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null)
  const [viewportIds, setViewportIds] = useState<string[]>([])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.body].filter(Boolean).join(". ")
    )
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      registerViewport(viewportId) {
        setViewportIds((ids) => [viewportId, ...ids])
        return () =>
          setViewportIds((ids) => ids.filter((id) => id !== viewportId))
      },
    }),
    []
  )
  const state = useMemo(
    () => ({ toast, activeViewportId: viewportIds[0] }),
    [toast, viewportIds]
  )

  return (
    <ToastActionsContext.Provider value={actions}>
      <ToastStateContext.Provider value={state}>
        {children}
        <ToastViewport />
      </ToastStateContext.Provider>
    </ToastActionsContext.Provider>
  )
}
