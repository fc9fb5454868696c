import { Header } from "components/Header/Header"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useFirm } from "hooks/useFirm"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useGetRequestQuery } from "services/api/requestApi"
import { QuoteComposer } from "./components/QuoteComposer"

export function SendQuoteScreen({ route }: ScreenProps<"SendQuote">) {
  const { t } = useTranslation("office")
  const firm = useFirm()
  const query = useGetRequestQuery({ params: { id: route.params.requestId } })

  if (query.currentData && firm) {
    return <QuoteComposer request={query.currentData} firm={firm} />
  }
  return (
    <ScrollScreen
      header={<Header title={t("quote.kinds.first")} />}
      contentClassName=""
    >
      <QueryFallback query={query} />
    </ScrollScreen>
  )
}
