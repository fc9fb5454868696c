import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { TabHeader } from "components/TabHeader/TabHeader"
import { memo } from "react"
import { useTranslation } from "react-i18next"

const VIEWS = ["mine", "team"] as const
export type AgendaView = (typeof VIEWS)[number]

interface AgendaHeaderProps {
  view: AgendaView
  onViewChange: (view: AgendaView) => void
}

export const AgendaHeader = memo(function AgendaHeader({
  view,
  onViewChange,
}: AgendaHeaderProps) {
  const { t } = useTranslation(["agenda", "common"])
  return (
    <TabHeader
      title={t("common:tabs.Agenda")}
      action={
        <SegmentedControl
          label={t("views.label")}
          options={VIEWS.map((value) => ({
            value,
            label: t(`views.${value}`),
          }))}
          value={view}
          onChange={onViewChange}
          isCompact
        />
      }
    />
  )
})
