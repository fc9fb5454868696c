import type { Quote, RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useIsOnline } from "hooks/useIsOnline"
import { useToast } from "hooks/useToast"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { useClientId } from "hooks/useClientId"
import { toApiError } from "services/api/ApiError"
import {
  useAcceptQuoteMutation,
  useDeclineQuoteMutation,
} from "services/api/quoteApi"
import type { QuoteState } from "utils/quotes"

const DECLINE_REASONS = ["price", "elsewhere", "postponed"] as const

interface QuoteActionsProps {
  request: RequestDetail
  quote: Quote
  state: QuoteState
}

export function QuoteActions({ request, quote, state }: QuoteActionsProps) {
  const { t } = useTranslation("quotes")
  const navigation = useAppNavigation()
  const { formatMoney } = useFormat()
  const { showError } = useToast()
  const isOnline = useIsOnline()
  const declineSheet = useDisclosure()
  const withClientId = useClientId()
  const [acceptQuote] = useAcceptQuoteMutation()
  const [declineQuote] = useDeclineQuoteMutation()
  const params = { id: quote.id }
  const accept = useAsyncAction(async () => {
    try {
      await withClientId({}, (body) => acceptQuote({ params, body }).unwrap())
    } catch (error) {
      // After a lost reply, the refetched quote removes these actions and this error.
      if (toApiError(error).code === "network_error") throw error
      // A refusal may remove them too, but its reason has to stay.
      showError(error)
    }
  })
  const declineClosesRequest = request.status === "quoted" && !quote.isExtraWork

  function openChat(messageKey: "changesMessage" | "renewalMessage") {
    const amount = formatMoney(quote.amountCents, quote.currency)
    navigation.navigate("Chat", {
      threadId: request.threadId,
      requestId: request.id,
      initialText: t(messageKey, { amount }),
    })
  }

  if (state === "expired") {
    return (
      <Button
        variant="outlined"
        label={t("askForRenewal")}
        onPress={() => openChat("renewalMessage")}
        className="mt-1.5"
      />
    )
  }
  if (state !== "open") return null

  return (
    <View className="-mb-2.5 pt-1.5">
      <OfflineNotice message={t("needsConnection")} className="mb-3" />
      {isOnline && <ErrorBanner error={accept.error} className="mb-3" />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="outlined"
          label={t("decline.action")}
          disabled={!isOnline || accept.isBusy}
          onPress={declineSheet.open}
          className="grow"
        />
        <Button
          label={t("accept")}
          disabled={!isOnline}
          isBusy={accept.isBusy}
          onPress={accept.runAction}
          className="grow-[3]"
        />
      </View>
      <Button
        variant="text"
        size="compact"
        label={t("askForChanges")}
        onPress={() => openChat("changesMessage")}
      />
      <ReasonSheet
        isOpen={declineSheet.isOpen}
        onClose={declineSheet.close}
        title={t("decline.title")}
        message={t(
          declineClosesRequest
            ? "decline.closesRequest"
            : "decline.keepsRequest"
        )}
        quickReasons={DECLINE_REASONS.map((key) => t(`decline.reasons.${key}`))}
        confirmLabel={t("decline.confirm")}
        onConfirm={(reason) =>
          withClientId({ reason }, (body) =>
            declineQuote({ params, body }).unwrap()
          )
        }
      />
    </View>
  )
}
