import { Fade } from "components/Fade/Fade"
import { useContext, useEffect, useId } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Toast } from "./Toast"
import { ToastStateContext } from "./ToastContext"
import { useToastActions } from "./useToastActions"

/** Each overlay mounts a viewport, and only the topmost one draws the toast. */
export function ToastViewport() {
  const viewportId = useId()
  const { top } = useSafeAreaInsets()
  const { toast, activeViewportId } = useContext(ToastStateContext)
  const { registerViewport, hideToast } = useToastActions()

  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId])

  if (!toast || activeViewportId !== viewportId) return null
  return (
    <View
      className="absolute inset-x-3 mt-1.5"
      style={{ top, pointerEvents: toast.onPress ? "auto" : "none" }}
    >
      <Fade key={toast.title}>
        <Toast {...toast} onDismiss={hideToast} />
      </Fade>
    </View>
  )
}
