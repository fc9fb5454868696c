import type { RequestDetail } from "@fusewell/contract"
import { Card } from "components/Card/Card"
import { IconNote } from "components/IconNote/IconNote"
import { PhotoGrid } from "components/PhotoGrid/PhotoGrid"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useWindowLabel } from "hooks/useWindowLabel"
import Clock from "lucide-react-native/icons/clock"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface ProblemCardProps {
  request: Pick<RequestDetail, "type" | "siteType" | "description"> &
    Partial<Pick<RequestDetail, "isUrgent" | "preferredWindows" | "photos">>
  /** Drawn below the description and its photos. */
  children?: ReactNode
  /** Drawn below the divider, before the preferred times. */
  siteNote?: ReactNode
}

export function ProblemCard({ request, children, siteNote }: ProblemCardProps) {
  const { t } = useTranslation(["requests", "common"])
  const getWindowLabel = useWindowLabel()
  const {
    type,
    siteType,
    description,
    isUrgent,
    preferredWindows = [],
    photos = [],
  } = request
  const hasWindows = preferredWindows.length > 0
  const siteTypeName = t(`common:siteType.${siteType}`)

  return (
    <Card className="gap-3">
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <SectionLabel label={t(`problem.${type}`)} />
          <Text variant="detail" tone="secondary">
            {isUrgent
              ? `${t("problem.urgent")} · ${siteTypeName}`
              : siteTypeName}
          </Text>
        </View>
        {description ? <Text selectable>{description}</Text> : null}
      </View>
      <PhotoGrid photos={photos} />
      {children}
      {(hasWindows || siteNote !== undefined) && (
        <View className="gap-3 border-t border-hairline pt-3">
          {siteNote}
          {hasWindows && (
            <IconNote
              icon={Clock}
              iconTone="secondary"
              title={t("problem.preferredTimes")}
              text={preferredWindows.map(getWindowLabel).join("\n")}
            />
          )}
        </View>
      )}
    </Card>
  )
}
