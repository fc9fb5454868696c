import {
  canSetStatus,
  isOpenStatus,
  type RequestDetail,
} from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { Text } from "components/Text/Text"
import { useClientId } from "hooks/useClientId"
import { useDisclosure } from "hooks/useDisclosure"
import { useIsOnline } from "hooks/useIsOnline"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSetRequestStatusMutation } from "services/api/requestApi"

const CANCEL_REASONS = ["solved", "elsewhere", "mistake"] as const

export function CancelRequest({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("requests")
  const isOnline = useIsOnline()
  const sheet = useDisclosure()
  const withClientId = useClientId()
  const [setRequestStatus] = useSetRequestStatusMutation()
  const canCancel = canSetStatus("customer", request.status, "cancelled")
  const isDisabled = !canCancel || !isOnline

  function cancelRequest(reason: string) {
    return withClientId({ status: "cancelled" as const, reason }, (body) =>
      setRequestStatus({ params: { id: request.id }, body }).unwrap()
    )
  }

  return (
    <View>
      {isOpenStatus(request.status) && (
        <>
          <Button
            variant="text"
            label={t("cancel.action")}
            disabled={isDisabled}
            onPress={sheet.open}
          />
          {isDisabled && (
            <Text variant="detail" tone="secondary" className="text-center">
              {t(canCancel ? "cancel.offline" : "cancel.inProgress")}
            </Text>
          )}
        </>
      )}
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("cancel.title")}
        message={t(
          request.visitStart ? "cancel.messageWithVisit" : "cancel.message"
        )}
        quickReasons={CANCEL_REASONS.map((key) => t(`cancel.reasons.${key}`))}
        confirmLabel={t("cancel.confirm")}
        onConfirm={cancelRequest}
      />
    </View>
  )
}
