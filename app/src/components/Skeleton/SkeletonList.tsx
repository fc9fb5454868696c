import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Skeleton } from "./Skeleton"

interface SkeletonListProps {
  rowCount?: number
  /** Replaces the default gutter. */
  className?: string
}

export function SkeletonList({
  rowCount = 5,
  className = "px-4",
}: SkeletonListProps) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className={className}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-[52px] w-[52px]" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-2.5 w-2/5" />
            <Skeleton className="h-2.5 w-4/5" />
          </View>
        </View>
      ))}
    </View>
  )
}
