import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { Section } from "components/Section/Section"
import { Skeleton } from "components/Skeleton/Skeleton"
import { useTranslation } from "react-i18next"
import { useListSessionsQuery } from "services/api/accountApi"
import { SessionRow } from "./SessionRow"

export function SessionsSection() {
  const { t } = useTranslation("profile")
  const {
    data: sessions,
    error,
    refetch,
  } = useListSessionsQuery(undefined, { refetchOnMountOrArgChange: true })
  const placeholder = error ? (
    <ErrorBanner error={error} onRetry={refetch} />
  ) : (
    <Skeleton className="mt-2 h-11" />
  )
  return (
    <Section label={t("sessions.title")}>
      {sessions?.items.map((session) => (
        <SessionRow key={session.id} session={session} />
      )) ?? placeholder}
    </Section>
  )
}
