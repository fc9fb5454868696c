import { Button } from "components/Button/Button"
import { ChipGroup } from "components/ChipGroup/ChipGroup"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Banner } from "components/Banner/Banner"

const ETA_OPTIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90]
const DEFAULT_ETA_MIN = 15

interface OnWaySheetProps extends OverlayControlProps {
  warning?: string
  onConfirm: (etaMin: number) => void
}

export function OnWaySheet({
  isOpen,
  onClose,
  warning,
  onConfirm,
}: OnWaySheetProps) {
  const { t } = useTranslation("agenda")
  const { formatDuration } = useFormat()
  const [etaMin, setEtaMin] = useState(DEFAULT_ETA_MIN)
  const question = t("onWay.message")

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("onWay.title")}
      footer={
        <Button
          size="footer"
          label={t("onWay.submit", { duration: formatDuration(etaMin) })}
          onPress={() => {
            onConfirm(etaMin)
            onClose()
          }}
        />
      }
    >
      {warning ? <Banner tone="waiting" message={warning} /> : null}
      <Text tone="secondary">{question}</Text>
      <ChipGroup
        label={question}
        options={ETA_OPTIONS_MIN.map((value) => ({
          value,
          label: formatDuration(value),
        }))}
        value={etaMin}
        onChange={setEtaMin}
      />
    </Sheet>
  )
}
