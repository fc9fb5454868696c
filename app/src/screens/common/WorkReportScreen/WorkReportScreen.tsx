import { Button } from "components/Button/Button"
import { QueryView } from "components/QueryView/QueryView"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { VisitHeader } from "components/VisitHeader/VisitHeader"
import { useShareDocument } from "hooks/useShareDocument"
import { useVisitQuery, type VisitDetail } from "hooks/useVisitQuery"
import Download from "lucide-react-native/icons/download"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { getWallDate } from "utils/wallTime"
import { ReportDetails } from "./components/ReportDetails"

export function WorkReportScreen({ route }: ScreenProps<"WorkReport">) {
  const { t } = useTranslation("agenda")
  const { shareDocument, isSharing } = useShareDocument("getWorkReportPdf")
  const query = useVisitQuery(route.params)
  const visit = query.currentData

  function shareReport({
    request: { number },
    appointment: { id, start },
  }: VisitDetail) {
    void shareDocument(
      { params: { id } },
      t("report.fileName", { number, date: getWallDate(start) })
    )
  }

  return (
    <ScrollScreen
      isGrouped
      contentClassName=""
      header={<VisitHeader title={t("report.title")} visit={visit} />}
      footer={
        visit?.appointment.report && (
          <Button
            size="footer"
            icon={Download}
            label={t("report.savePdf")}
            isBusy={isSharing}
            onPress={() => shareReport(visit)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(loadedVisit) => <ReportDetails {...loadedVisit} />}
      </QueryView>
    </ScrollScreen>
  )
}
