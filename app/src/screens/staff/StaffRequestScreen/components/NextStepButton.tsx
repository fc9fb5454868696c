import { getActingRole } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import {
  findConfirmedVisit,
  isUnattendedEmergency,
  needsDirectBooking,
} from "utils/scheduling"
import { useQuoteAction } from "../useQuoteAction"
import type { RequestActionProps } from "../useRequestDialogs"

/** Filled while the request needs the office, and outlined while it waits. */
export function NextStepButton({
  request,
  dialogs: { openDialog },
}: RequestActionProps) {
  const { t } = useTranslation(["office", "agenda"])
  const navigation = useAppNavigation()
  const quoteAction = useQuoteAction(request)
  const { id: requestId, threadId } = request
  const visit = findConfirmedVisit(request)

  if (needsDirectBooking(request)) {
    const isEmergency = isUnattendedEmergency(request)
    return (
      <Button
        size="footer"
        label={t(isEmergency ? "request.sendTechnician" : "agenda:book.title")}
        onPress={() => openDialog("bookVisit")}
      />
    )
  }

  switch (request.nextStep) {
    case "send_quote":
    case "renew_quote":
      return <Button size="footer" {...quoteAction} />
    case "offer_slots":
      return (
        <Button
          size="footer"
          label={t("request.offerSlots")}
          onPress={() => openDialog("offerSlots")}
        />
      )
    case "complete_request":
      return (
        <Button
          size="footer"
          label={t("complete.action")}
          onPress={() => openDialog("complete")}
        />
      )
    default:
      return (
        <Button
          size="footer"
          variant={
            getActingRole(request.nextStep) === "staff" ? "primary" : "outlined"
          }
          icon={visit ? CalendarDays : MessageCircle}
          label={t(visit ? "request.openVisit" : "request.openChat")}
          onPress={() =>
            visit
              ? navigation.navigate("Visit", {
                  requestId,
                  appointmentId: visit.id,
                })
              : navigation.navigate("Chat", { threadId, requestId })
          }
        />
      )
  }
}
