import type { RequestDetail } from "@fusewell/contract"
import { useIsFocused } from "@react-navigation/native"
import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { EmptyState } from "components/EmptyState/EmptyState"
import { Header } from "components/Header/Header"
import { Icon } from "components/Icon/Icon"
import { OtherTimesSheet } from "components/OtherTimesSheet/OtherTimesSheet"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useIsOnline } from "hooks/useIsOnline"
import MapPin from "lucide-react-native/icons/map-pin"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useClientId } from "hooks/useClientId"
import { useDeclineSlotsMutation } from "services/api/schedulingApi"
import { findConfirmedVisit, formatSite } from "utils/scheduling"
import { useSlotBooking } from "../useSlotBooking"
import { SlotList } from "./SlotList"

export function BookingForm({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(["booking", "errors", "requests"])
  const navigation = useAppNavigation()
  const { formatDate, formatTime, formatDayTime } = useFormat()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const otherTimesSheet = useDisclosure()
  const withClientId = useClientId()
  const [declineSlots, decline] = useDeclineSlotsMutation()
  const booking = useSlotBooking(request)
  const { chosenSlot, confirmAction, bookedAppointmentId } = booking
  const requestId = request.id
  const visit = bookedAppointmentId ? undefined : findConfirmedVisit(request)
  const hasSlots = booking.bookableSlots.length > 0 || confirmAction.isBusy

  useEffect(() => {
    if (!bookedAppointmentId || !isFocused) return
    navigation.replace("BookingConfirmed", {
      requestId,
      appointmentId: bookedAppointmentId,
    })
  }, [navigation, requestId, bookedAppointmentId, isFocused])

  async function declineOffer(reason: string) {
    await withClientId({ reason }, (body) =>
      declineSlots({ params: { id: requestId }, body }).unwrap()
    )
    if (navigation.isFocused()) navigation.goBack()
  }

  const isDeclining = decline.isLoading || decline.isSuccess
  const lostChoiceBanner = booking.isChoiceLost && !isDeclining && (
    <Banner
      tone="accent"
      title={t("errors:slot_unavailable")}
      message={t(hasSlots ? "book.lost" : "book.lostLast")}
    />
  )

  const footer = (
    <>
      {lostChoiceBanner || (
        <View className="flex-row items-center gap-2">
          <Icon icon={MapPin} tone="secondary" size={16} />
          <Text
            variant="detail"
            tone="secondary"
            numberOfLines={1}
            className="flex-1"
          >
            {request.address
              ? formatSite(request)
              : t("requests:sharedLocation")}
          </Text>
        </View>
      )}
      <SubmitButton
        label={
          chosenSlot
            ? t("book.confirm", {
                day: formatDate(chosenSlot.start),
                time: formatTime(chosenSlot.start),
              })
            : t("book.pick")
        }
        action={confirmAction}
        disabled={!chosenSlot}
        offlineMessage={t("book.offline")}
      />
    </>
  )

  return (
    <ScrollScreen
      header={
        <Header
          title={t("book.title")}
          subtitle={`#${request.number} · ${request.title}`}
        />
      }
      footer={hasSlots && footer}
    >
      {hasSlots ? (
        <>
          <View className="gap-1.5 py-1">
            <Text role="heading" variant="hero">
              {t("book.heading")}
            </Text>
            <Text tone="secondary">
              {visit
                ? t("book.replaces", {
                    time: formatDayTime(visit.start, { isInline: true }),
                  })
                : t("book.hint")}
            </Text>
          </View>
          <SlotList slots={request.slots} booking={booking} />
          <Button
            variant="text"
            label={t("book.none")}
            disabled={!isOnline || confirmAction.isBusy}
            onPress={otherTimesSheet.open}
          />
        </>
      ) : (
        <>
          {lostChoiceBanner}
          <EmptyState
            picture="calendar"
            title={t("book.emptyTitle")}
            message={t(
              request.nextStep === "offer_slots"
                ? "card.waiting.newTimes"
                : "book.emptyMessage"
            )}
            action={{ label: t("book.back"), onPress: navigation.goBack }}
          />
        </>
      )}
      <OtherTimesSheet
        hasVisit={visit !== undefined}
        isOpen={otherTimesSheet.isOpen}
        onClose={otherTimesSheet.close}
        onConfirm={declineOffer}
      />
    </ScrollScreen>
  )
}
