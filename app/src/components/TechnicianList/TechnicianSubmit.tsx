import { StatusLine } from "components/StatusLine/StatusLine"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useTranslation } from "react-i18next"
import type { PlannedVisit, TechnicianDay } from "utils/technicianDay"
import { useAvailability } from "./useAvailability"

interface TechnicianSubmitProps {
  /** The selected technician's day. */
  day: TechnicianDay | undefined
  plan: PlannedVisit
  label: string
  onSubmit: (day: TechnicianDay) => unknown
}

/** The footer below a `TechnicianList`: the selected technician's busy times, and a button that they can block. */
export function TechnicianSubmit({
  day,
  plan,
  label,
  onSubmit,
}: TechnicianSubmitProps) {
  const { t } = useTranslation("agenda")
  const describeAvailability = useAvailability(plan)
  const submitAction = useAsyncAction(() => day && onSubmit(day))
  const availability = day && describeAvailability(day)

  return (
    <>
      {availability && (
        <StatusLine
          tone={availability.isBookable ? "secondary" : "accent"}
          text={availability.summary}
          numberOfLines={2}
        />
      )}
      <SubmitButton
        label={day ? label : t("reassign.choose")}
        action={submitAction}
        disabled={!availability?.isBookable}
      />
    </>
  )
}
