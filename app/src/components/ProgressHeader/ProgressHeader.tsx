import type { Area, PostalAddress } from "@fusewell/contract"
import { clsx } from "clsx"
import { AreaArt } from "components/AreaArt/AreaArt"
import { StatusLine, type Status } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatAddress } from "utils/address"
import { PROGRESS_STATUSES } from "utils/requestProgress"

const LONG_TITLE_LENGTH = 36

interface ProgressHeaderProps {
  title: string
  area: Area
  address: Pick<PostalAddress, "line" | "city"> | null | undefined
  status: Status
  reachedStepCount: number
}

/** The top of a request's screen, placed edge to edge. */
export function ProgressHeader({
  title,
  area,
  address,
  status,
  reachedStepCount,
}: ProgressHeaderProps) {
  const { t } = useTranslation(["requests", "common"])
  useAnnouncement(status.text)
  const areaName = t(`common:area.${area}`)
  const stepCount = PROGRESS_STATUSES.length
  const reachedClassName =
    reachedStepCount === stepCount ? "bg-good" : "bg-accent-solid"

  return (
    <View className="gap-2.5 border-b border-hairline bg-page p-4">
      <View className="flex-row gap-3">
        <View className="flex-1 justify-center gap-0.5">
          <Text
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? "header" : "hero"}
            weight="bold"
          >
            {title}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {address ? `${areaName} · ${formatAddress(address)}` : areaName}
          </Text>
        </View>
        <AreaArt area={area} />
      </View>
      {reachedStepCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t("progress", { step: reachedStepCount, stepCount })}
          className="mt-1 flex-row gap-1"
        >
          {PROGRESS_STATUSES.map((stepStatus, index) => (
            <View
              key={stepStatus}
              className={clsx(
                "h-1 flex-1 rounded-full",
                index < reachedStepCount ? reachedClassName : "bg-hairline"
              )}
            />
          ))}
        </View>
      )}
      <StatusLine {...status} />
    </View>
  )
}
