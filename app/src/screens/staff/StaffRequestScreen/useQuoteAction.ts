import type { RequestDetail } from "@fusewell/contract"
import type { ButtonAction } from "components/Button/Button"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { getNextQuoteKind } from "../SendQuoteScreen/quoteKind"

/** Opens the quote form, under the name of what it would send. */
export function useQuoteAction(request: RequestDetail): ButtonAction {
  const { t } = useTranslation("office")
  const navigation = useAppNavigation()
  return {
    label: t(`quote.kinds.${getNextQuoteKind(request)}`),
    onPress: () => navigation.navigate("SendQuote", { requestId: request.id }),
  }
}
