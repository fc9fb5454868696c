import { AREAS, type Area } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { OptionRow } from "components/OptionRow/OptionRow"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface AreaFilterSheetProps extends OverlayControlProps {
  counts: Record<Area, number> | undefined
  value: Area | undefined
  onChange: (area: Area | undefined) => void
}

export function AreaFilterSheet({
  isOpen,
  onClose,
  counts,
  value,
  onChange,
}: AreaFilterSheetProps) {
  const { t } = useTranslation(["office", "common"])

  function selectArea(area: Area | undefined) {
    onChange(area)
    onClose()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("inbox.filterByArea")}>
      <View role="radiogroup" aria-label={t("inbox.filterByArea")}>
        <OptionRow
          label={t("inbox.allAreas")}
          isSelected={value === undefined}
          onPress={() => selectArea(undefined)}
        />
        {AREAS.map((area, index) => (
          <OptionRow
            key={area}
            leading={<AreaArt area={area} className="h-10 w-10" />}
            label={t(`common:area.${area}`)}
            description={
              counts && t("inbox.requestCount", { count: counts[area] })
            }
            isSelected={area === value}
            hasDivider={index < AREAS.length - 1}
            onPress={() => selectArea(area)}
          />
        ))}
      </View>
    </Sheet>
  )
}
