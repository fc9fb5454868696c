import { useContext } from "react"
import { ToastActionsContext, type ToastActions } from "./ToastContext"

export function useToastActions(): ToastActions {
  const actions = useContext(ToastActionsContext)
  if (!actions) throw new Error("useToastActions requires a ToastProvider")
  return actions
}
