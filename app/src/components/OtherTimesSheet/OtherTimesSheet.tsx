import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { useToast } from "hooks/useToast"
import { useTranslation } from "react-i18next"

const PREFERENCES = ["mornings", "afternoons", "sooner", "later"] as const

interface OtherTimesSheetProps extends OverlayControlProps {
  /** Whether a visit is booked, which stays until the customer picks a new time. */
  hasVisit: boolean
  onConfirm: (reason: string) => Promise<unknown>
}

export function OtherTimesSheet({
  hasVisit,
  onConfirm,
  ...controlProps
}: OtherTimesSheetProps) {
  const { t } = useTranslation("booking")
  const { showToast } = useToast()

  async function requestOtherTimes(reason: string) {
    await onConfirm(reason)
    showToast({ title: t("otherTimes.sent") })
  }

  return (
    <ReasonSheet
      {...controlProps}
      title={t("otherTimes.title")}
      message={t(hasVisit ? "otherTimes.keepsVisit" : "otherTimes.message")}
      quickReasons={PREFERENCES.map((key) => t(`otherTimes.reasons.${key}`))}
      detailsLabel={t("otherTimes.details")}
      confirmLabel={t("otherTimes.confirm")}
      onConfirm={requestOtherTimes}
    >
      <OfflineNotice />
    </ReasonSheet>
  )
}
