import type { RequestDetail } from "@fusewell/contract"
import { AppointmentActions } from "components/AppointmentActions/AppointmentActions"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useAppointmentStatus } from "hooks/useAppointmentStatus"
import { useNow } from "hooks/useNow"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EarlierVisit } from "components/EarlierVisit/EarlierVisit"
import { findConfirmedVisit, listBookableSlots } from "utils/scheduling"
import { OfferPrompt } from "./components/OfferPrompt"
import { getWaitingReason } from "./getWaitingReason"

/** A request's visits for its customer: what happens next, the open offer, the booked visit and earlier ones. */
export function AppointmentCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("booking")
  const getStatus = useAppointmentStatus()
  const slots = listBookableSlots(request, useNow())
  const [firstSlot] = slots
  const visit = findConfirmedVisit(request)
  const earlierVisits = request.appointments.filter((item) => item !== visit)
  const waitingReason = visit || firstSlot ? null : getWaitingReason(request)
  const hasNextVisit = Boolean(visit ?? firstSlot ?? waitingReason)
  // A visit that was just cancelled keeps its actions mounted, so that their sheet can slide out.
  const latestVisit = visit ?? earlierVisits[0]
  if (!hasNextVisit && !latestVisit) return null

  return (
    <Card className="gap-3">
      {waitingReason ? (
        <View className="flex-row items-center gap-3">
          <Icon icon={CalendarClock} tone="secondary" size={24} />
          <View className="flex-1 gap-0.5">
            <SectionLabel label={t("card.label")} />
            <Text variant="compact">{t(`card.waiting.${waitingReason}`)}</Text>
          </View>
        </View>
      ) : (
        <SectionLabel label={t("card.label")} className="-mb-1" />
      )}
      {firstSlot && (
        <OfferPrompt firstSlot={firstSlot} slotCount={slots.length} />
      )}
      {firstSlot && visit && <View className="h-px bg-hairline" />}
      {visit && <VisitSummary appointment={visit} status={getStatus(visit)} />}
      {visit?.isChangeRequested && visit.stage !== "started" && (
        <Text variant="compact" tone="secondary">
          {t("card.keepsVisit")}
        </Text>
      )}
      {visit && <ReminderNotice />}
      {latestVisit && (
        <AppointmentActions
          key={latestVisit.id}
          appointment={latestVisit}
          hasOffer={slots.length > 0}
        />
      )}
      {hasNextVisit && earlierVisits.length > 0 && (
        <View className="border-t border-hairline pt-3">
          <SectionLabel label={t("card.earlierVisits")} />
        </View>
      )}
      {earlierVisits.map((appointment) => (
        <EarlierVisit key={appointment.id} appointment={appointment} />
      ))}
    </Card>
  )
}
