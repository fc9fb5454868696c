import type { Appointment } from "@fusewell/contract"
import { EmptyState } from "components/EmptyState/EmptyState"
import { PagedList } from "components/PagedList/PagedList"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { RequestRow } from "components/RequestRow/RequestRow"
import { Screen } from "components/Screen/Screen"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { TabHeader } from "components/TabHeader/TabHeader"
import { usePrefetch } from "hooks/usePrefetch"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { flattenPages } from "services/api/paging"
import { useListRequestsInfiniteQuery } from "services/api/requestApi"
import { useListAppointmentsInfiniteQuery } from "services/api/schedulingApi"
import { AppointmentItem } from "./components/AppointmentItem"

const PERIODS = ["upcoming", "past"] as const
type Period = (typeof PERIODS)[number]

const LIST_PADDING = { paddingBottom: 12 }

function renderAppointment({ item }: { item: Appointment }) {
  return <AppointmentItem appointment={item} />
}

export function AppointmentsScreen() {
  const { t } = useTranslation(["booking", "common"])
  const navigation = useAppNavigation()
  const { prefetchRequest } = usePrefetch()
  const [period, setPeriod] = useState<Period>("upcoming")
  // Both are subscribed, so that switching waits for nothing.
  const queries = {
    upcoming: useListAppointmentsInfiniteQuery({
      query: { period: "upcoming" },
    }),
    past: useListAppointmentsInfiniteQuery({ query: { period: "past" } }),
  }
  const openRequests = useListRequestsInfiniteQuery({
    query: { status: "open" },
  })
  const requestsToBook = flattenPages(openRequests.currentData).items.filter(
    ({ nextStep }) => nextStep === "choose_slot"
  )
  const showsOffers = period === "upcoming" && requestsToBook.length > 0

  const header = (
    <>
      <ReminderNotice className="mx-4 my-1.5" />
      {showsOffers && (
        <View className="py-2">
          <SectionLabel label={t("list.toBook")} className="px-4" />
          {requestsToBook.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </View>
      )}
    </>
  )

  return (
    <Screen>
      <TabHeader title={t("common:tabs.Appointments")} />
      <SegmentedControl
        label={t("list.period")}
        options={PERIODS.map((value) => ({
          value,
          label: t(`list.${value}.label`),
        }))}
        value={period}
        onChange={setPeriod}
        className="mx-4 mb-2"
      />
      <PagedList
        key={period}
        query={queries[period]}
        contentContainerStyle={LIST_PADDING}
        header={header}
        emptyState={
          showsOffers ? null : (
            <EmptyState
              picture="calendar"
              title={t(`list.${period}.emptyTitle`)}
              message={t(`list.${period}.emptyMessage`)}
              action={{
                label: t("list.goHome"),
                onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
              }}
            />
          )
        }
        renderItem={renderAppointment}
        onItemVisible={({ requestId }) => prefetchRequest(requestId)}
      />
    </Screen>
  )
}
