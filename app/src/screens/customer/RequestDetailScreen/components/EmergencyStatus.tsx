import type { RequestDetail } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { EmergencyAlert } from "components/EmergencyAlert/EmergencyAlert"
import { useTranslation } from "react-i18next"
import { getFirstName } from "utils/names"

/** Says who has an emergency, until a quote or a visit answers it. */
export function EmergencyStatus({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("requests")
  const { area, status, isSeen, seenByName } = request
  if (area !== "emergency_electrical" || status !== "submitted") return null
  if (!isSeen) return <EmergencyAlert state="unseen" />

  const title = seenByName
    ? t("emergency.seenBy", { name: getFirstName(seenByName) })
    : t("emergency.seen")
  return <Banner tone="good" title={title} message={t("emergency.seenHint")} />
}
