import { Button } from "components/Button/Button"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface PageFooterProps {
  hasFailed: boolean
  onRetry: () => void
}

/** The end of a list that has further pages. */
export function PageFooter({ hasFailed, onRetry }: PageFooterProps) {
  const { t } = useTranslation(["sync", "common"])
  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2 px-4">
      {hasFailed ? (
        <>
          <Text variant="detail" tone="secondary" className="shrink">
            {t("moreFailed")}
          </Text>
          <Button
            variant="text"
            size="compact"
            label={t("common:actions.retry")}
            onPress={onRetry}
          />
        </>
      ) : (
        <Spinner tone="secondary" />
      )}
    </View>
  )
}
