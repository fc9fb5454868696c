import { IconNote } from "components/IconNote/IconNote"
import { MenuRow } from "components/MenuRow/MenuRow"
import { Sheet } from "components/Sheet/Sheet"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import FileText from "lucide-react-native/icons/file-text"
import MapPin from "lucide-react-native/icons/map-pin"
import Smartphone from "lucide-react-native/icons/smartphone"
import UserRound from "lucide-react-native/icons/user-round"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"

const TOPIC_ICONS = {
  contact: UserRound,
  places: MapPin,
  jobs: Wrench,
  work: Wrench,
  phones: Smartphone,
  calendar: CalendarDays,
}

const TOPICS_BY_ROLE = {
  customer: ["contact", "places", "jobs", "phones", "calendar"],
  staff: ["contact", "work", "phones", "calendar"],
} as const

export function DataUsageRow() {
  const { t } = useTranslation("profile")
  const { role } = useCurrentUser()
  const sheet = useDisclosure()
  return (
    <>
      <MenuRow
        icon={FileText}
        label={t("privacy.whatWeKeep")}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("privacy.whatWeKeep")}
        contentClassName="gap-5 px-4 pb-6 pt-2"
      >
        {TOPICS_BY_ROLE[role].map((topic) => (
          <IconNote
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`privacy.kept.${topic}.title`)}
            text={t(`privacy.kept.${topic}.reason`)}
          />
        ))}
      </Sheet>
    </>
  )
}
