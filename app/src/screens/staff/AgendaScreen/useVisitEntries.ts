import type { Appointment } from "@fusewell/contract"
import { useFormat } from "hooks/useFormat"
import { usePrefetch } from "hooks/usePrefetch"
import { useRequestWording } from "hooks/useRequestWording"
import { useVisitProgress } from "hooks/useVisitProgress"
import { useAppNavigation } from "navigation/useAppNavigation"
import { AREA_TINTS } from "theme/areaTints"
import { useTheme } from "theme/ThemeProvider"
import { formatAddress } from "utils/address"

/** Returns a function that gives what the agenda shows of a visit, and the props that open it. */
export function useVisitEntries() {
  const navigation = useAppNavigation()
  const { colors } = useTheme()
  const { formatTimeRange } = useFormat()
  const { prefetchRequest } = usePrefetch()
  const { getRequestTitle, localizeName } = useRequestWording()
  const getVisitProgress = useVisitProgress()

  return function getVisitEntry(appointment: Appointment) {
    const { id, requestId, request, start, end, technicianName } = appointment
    const progress = getVisitProgress(appointment)
    const title = getRequestTitle(request)
    const customerName = localizeName(request.customerName)
    const addressText = request.address && formatAddress(request.address)
    return {
      ...progress,
      title,
      customerName,
      addressText,
      tint: colors[AREA_TINTS[request.area]],
      pressProps: {
        "aria-label": [
          title,
          formatTimeRange(start, end),
          technicianName,
          progress.status.text,
          customerName,
          addressText,
        ]
          .filter(Boolean)
          .join(", "),
        onPressIn: () => prefetchRequest(requestId),
        onPress: () =>
          navigation.navigate("Visit", { requestId, appointmentId: id }),
      },
    }
  }
}

export type GetVisitEntry = ReturnType<typeof useVisitEntries>
export type VisitEntry = ReturnType<GetVisitEntry>
