import { QueryFallback } from "components/QueryView/QueryFallback"
import { Screen } from "components/Screen/Screen"
import { VisitHeader } from "components/VisitHeader/VisitHeader"
import { useVisitQuery } from "hooks/useVisitQuery"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { FinishForm } from "./components/FinishForm"

export function FinishVisitScreen({ route }: ScreenProps<"FinishVisit">) {
  const { t } = useTranslation("agenda")
  const query = useVisitQuery(route.params)
  const visit = query.currentData
  const header = <VisitHeader title={t("finish.title")} visit={visit} />

  if (visit) return <FinishForm header={header} {...visit} />
  return (
    <Screen>
      {header}
      <QueryFallback query={query} />
    </Screen>
  )
}
