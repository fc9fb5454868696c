import type { RequestSummary } from "@fusewell/contract"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useKeyboardHeight } from "hooks/useKeyboardHeight"
import { useRequestWording } from "hooks/useRequestWording"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { getRouteIds } from "services/live/notifications"

/** In less space above the keyboard, measured at the text's scale, the messages come first. */
const MIN_AVAILABLE_HEIGHT = 400

export function PinnedStep({ request }: { request: RequestSummary }) {
  const { t } = useTranslation(["chat", "common"])
  const navigation = useAppNavigation()
  const status = useRequestWording().describeStatus(request)
  const { height, fontScale } = useWindowDimensions()
  const keyboardHeight = useKeyboardHeight()
  const availableHeight = (height - keyboardHeight) / fontScale
  if (keyboardHeight > 0 && availableHeight < MIN_AVAILABLE_HEIGHT) return null

  function openRequest(): void {
    const previousRoute = navigation.getState().routes.at(-2)
    const isPrevious =
      previousRoute?.name === "RequestDetail" &&
      getRouteIds(previousRoute).requestId === request.id
    if (isPrevious) navigation.goBack()
    else navigation.navigate("RequestDetail", { requestId: request.id })
  }

  return (
    <Touchable
      aria-label={t("viewRequest", { status: status.text })}
      onPress={openRequest}
      className="min-h-11 flex-row items-center gap-3 border-b border-hairline bg-grouped px-4 py-1.5"
    >
      <StatusLine {...status} numberOfLines={2} className="flex-1" />
      <Text variant="compact" weight="semibold" tone="accent">
        {t("common:actions.view")}
      </Text>
    </Touchable>
  )
}
