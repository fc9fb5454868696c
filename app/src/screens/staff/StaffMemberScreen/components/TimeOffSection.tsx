import type { StaffMember } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Section } from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { findOverlapping } from "utils/wallTime"
import { useVisitsDuringTimeOff } from "../useVisitsDuringTimeOff"
import { TimeOffRow } from "./TimeOffRow"
import { TimeOffSheet } from "./TimeOffSheet"

export function TimeOffSection({ member }: { member: StaffMember }) {
  const { t } = useTranslation("team")
  const sheet = useDisclosure()
  const visits = useVisitsDuringTimeOff(member)
  return (
    <Section label={t("timeOff.title")} className="-mb-2">
      {member.timeOff.map((timeOff) => (
        <TimeOffRow
          key={timeOff.id}
          timeOff={timeOff}
          conflictingVisits={findOverlapping(visits, timeOff)}
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label={t("timeOff.add")}
        onPress={sheet.open}
        className="self-start"
      />
      <TimeOffSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        staffId={member.id}
      />
    </Section>
  )
}
