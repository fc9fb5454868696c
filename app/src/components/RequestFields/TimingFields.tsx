import { Card } from "components/Card/Card"
import { PreferredWindows } from "components/PreferredWindows/PreferredWindows"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { memo } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { canMarkUrgent, canPreferWindows } from "utils/requestTiming"
import type { RequestFieldValues } from "./types"

/** Preferred windows and urgency. A hidden field keeps its value: send `getApplicableTiming`. */
export const TimingFields = memo(function TimingFields() {
  const { t } = useTranslation("newRequest")
  const { control, setValue } = useFormContext<RequestFieldValues>()
  const [type, area, isUrgent, preferredWindows] = useWatch({
    control,
    name: ["type", "area", "isUrgent", "preferredWindows"],
  })

  return (
    <>
      {canPreferWindows({ type, area }) && (
        <PreferredWindows
          value={preferredWindows}
          onChange={(value) =>
            setValue("preferredWindows", value, { shouldDirty: true })
          }
        />
      )}
      {canMarkUrgent({ type, area }) && (
        <Card hasRows>
          <SwitchRow
            label={t("urgent")}
            description={t("urgentHint")}
            value={isUrgent}
            onChange={(value) =>
              setValue("isUrgent", value, { shouldDirty: true })
            }
          />
        </Card>
      )}
    </>
  )
})
