import { IconButton } from "components/IconButton/IconButton"
import { QueryView } from "components/QueryView/QueryView"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { VisitHeader } from "components/VisitHeader/VisitHeader"
import { useVisitProgress } from "hooks/useVisitProgress"
import { useVisitQuery } from "hooks/useVisitQuery"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { VisitDetails } from "./components/VisitDetails"
import { VisitFooter } from "./components/VisitFooter"

export function VisitScreen({ route, navigation }: ScreenProps<"Visit">) {
  const { t } = useTranslation("agenda")
  const query = useVisitQuery(route.params)
  const getVisitProgress = useVisitProgress()
  const visit = query.currentData
  const progress = visit && getVisitProgress(visit.appointment)

  function openRequest() {
    navigation.navigate(
      "RequestDetail",
      { requestId: route.params.requestId },
      { pop: true }
    )
  }

  return (
    <ScrollScreen
      isGrouped
      contentClassName=""
      header={
        <VisitHeader
          title={t("visit.title")}
          visit={visit}
          action={
            <IconButton
              icon={ClipboardList}
              label={t("visit.openRequest")}
              onPress={openRequest}
            />
          }
        />
      }
      footer={
        progress && (
          <VisitFooter
            appointment={progress.appointment}
            onOpenRequest={openRequest}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ request }) =>
          progress && <VisitDetails request={request} progress={progress} />
        }
      </QueryView>
    </ScrollScreen>
  )
}
