import { EmptyState } from "components/EmptyState/EmptyState"
import { PagedList } from "components/PagedList/PagedList"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { Screen } from "components/Screen/Screen"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { TabHeader } from "components/TabHeader/TabHeader"
import { usePrefetch } from "hooks/usePrefetch"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useListAppointmentsInfiniteQuery } from "services/api/schedulingApi"
import { AppointmentItem } from "./components/AppointmentItem"

const PERIODS = ["upcoming", "past"] as const
type Period = (typeof PERIODS)[number]

const LIST_PADDING = { paddingBottom: 12 }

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
        header={<ReminderNotice className="mx-4 my-1.5" />}
        emptyState={
          <EmptyState
            picture="calendar"
            title={t(`list.${period}.emptyTitle`)}
            message={t(`list.${period}.emptyMessage`)}
            action={{
              label: t("list.goHome"),
              onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
            }}
          />
        }
        renderItem={({ item }) => <AppointmentItem appointment={item} />}
        onItemVisible={({ requestId }) => prefetchRequest(requestId)}
      />
    </Screen>
  )
}
