import type { RequestDetail } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote"
import { useTranslation } from "react-i18next"

/** Shows why the customer wants other times, until staff have answered. */
export function TimeChangeReason({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("agenda")
  const event = request.history
    .filter(
      ({ kind }) => /^(slots|visit)_/.test(kind) && kind !== "visit_reassigned"
    )
    .at(-1)
  if (
    event?.kind !== "slots_declined" &&
    event?.kind !== "visit_change_requested"
  ) {
    return null
  }

  const summary = t(
    event.kind === "slots_declined" ? "card.declined" : "card.changeRequested"
  )
  return (
    <Banner
      icon={MessageSquareQuote}
      title={event.reason && summary}
      message={event.reason || summary}
    />
  )
}
