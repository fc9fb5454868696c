import { clsx } from "clsx"
import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import type { QueryState } from "components/QueryView/queryState"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useIsOnline } from "hooks/useIsOnline"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface StaleNoticeProps {
  query: QueryState
  className?: string
}

/** Says when cached data was last updated, while offline or after a failed refresh. */
export function StaleNotice({ query, className }: StaleNoticeProps) {
  const { t } = useTranslation(["sync", "common"])
  const { formatInstant } = useFormat()
  const isOnline = useIsOnline()
  if (!query.fulfilledTimeStamp || (isOnline && !query.error)) return null

  const time = formatInstant(query.fulfilledTimeStamp, { isInline: true })
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx(
        "min-h-8 flex-row items-center justify-center gap-1.5 px-4",
        className
      )}
    >
      <Icon icon={CloudOff} tone="secondary" size={14} />
      <Text
        variant="detail"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="shrink"
      >
        {t(isOnline ? "stale.failed" : "stale.offline", { time })}
      </Text>
      {isOnline && (
        <Button
          variant="text"
          size="compact"
          label={t("common:actions.retry")}
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  )
}
