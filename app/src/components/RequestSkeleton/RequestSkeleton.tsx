import { Skeleton } from "components/Skeleton/Skeleton"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function RequestSkeleton() {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      <View className="gap-3.5 border-b border-hairline bg-page p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
          <Skeleton className="h-[52px] w-[52px]" />
        </View>
        <Skeleton className="h-1" />
        <Skeleton className="h-3 w-1/2" />
      </View>
      <View className="gap-3 p-4">
        <Skeleton className="h-44" />
        <Skeleton className="h-16" />
        <Skeleton className="h-32" />
      </View>
    </View>
  )
}
