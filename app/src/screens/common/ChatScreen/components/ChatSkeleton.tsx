import { Skeleton } from "components/Skeleton/Skeleton"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function ChatSkeleton() {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className="flex-1 justify-end gap-3 p-4"
    >
      <Skeleton className="h-14 w-3/5" />
      <Skeleton className="h-9 w-2/5 self-end" />
      <Skeleton className="h-9 w-1/2" />
      <Skeleton className="h-14 w-2/3 self-end" />
    </View>
  )
}
