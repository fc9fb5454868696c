import {
  isOpenStatus,
  type Quote,
  type RequestDetail,
} from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { QuoteList } from "components/QuoteList/QuoteList"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useClientId } from "hooks/useClientId"
import { useAcceptQuoteByPhoneMutation } from "services/api/quoteApi"
import type { QuoteState } from "utils/quotes"
import { useQuoteAction } from "../useQuoteAction"

export function StaffQuotes({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(["office", "quotes"])
  const { formatMoney } = useFormat()
  const quoteAction = useQuoteAction(request)
  const withClientId = useClientId()
  const [acceptQuoteByPhone] = useAcceptQuoteByPhoneMutation()
  // Held by value, so that a revision arriving meanwhile is not accepted in its place.
  const [quoteToAccept, setQuoteToAccept] = useState<Quote | null>(null)
  const { status, nextStep, quotes } = request
  const isQuoteActionInFooter =
    nextStep === "send_quote" || nextStep === "renew_quote"
  const hasQuoteAction = isOpenStatus(status) && !isQuoteActionInFooter

  function renderActions(quote: Quote, state: QuoteState) {
    if (!hasQuoteAction || quote !== quotes[0]) return null
    return (
      <View className="flex-row flex-wrap gap-2.5 pt-1.5">
        <Button
          variant="outlined"
          size="compact"
          className="max-w-full grow"
          {...quoteAction}
        />
        {state === "open" && (
          <Button
            variant="outlined"
            size="compact"
            label={t("acceptByPhone.action")}
            onPress={() => setQuoteToAccept(quote)}
            className="max-w-full grow"
          />
        )}
      </View>
    )
  }

  return (
    <>
      <QuoteList request={request} renderActions={renderActions} />
      {quotes.length === 0 && hasQuoteAction && (
        <Card className="flex-row flex-wrap items-center justify-between gap-3">
          <View className="max-w-full gap-1.5">
            <SectionLabel label={t("quotes:title")} />
            <Text>{t("request.noQuote")}</Text>
          </View>
          <Button
            variant="outlined"
            size="compact"
            className="max-w-full"
            {...quoteAction}
          />
        </Card>
      )}
      <ConfirmDialog
        isOpen={quoteToAccept !== null}
        onClose={() => setQuoteToAccept(null)}
        title={t("acceptByPhone.title", {
          amount:
            quoteToAccept &&
            formatMoney(quoteToAccept.amountCents, quoteToAccept.currency),
        })}
        message={t("acceptByPhone.message", { name: request.customerName })}
        confirmLabel={t("acceptByPhone.confirm")}
        onConfirm={() =>
          quoteToAccept &&
          withClientId({ id: quoteToAccept.id }, ({ id, ...body }) =>
            acceptQuoteByPhone({ params: { id }, body }).unwrap()
          )
        }
      />
    </>
  )
}
