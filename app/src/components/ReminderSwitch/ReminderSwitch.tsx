import { CalendarPickerSheet } from "components/CalendarPickerSheet/CalendarPickerSheet"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useCalendarSetup } from "hooks/useCalendarSetup"
import { useToast } from "hooks/useToast"
import BellRing from "lucide-react-native/icons/bell-ring"

interface ReminderSwitchProps {
  label: string
  description: string
  isEnabled: boolean
  onEnable: () => Promise<void>
  onDisable: () => Promise<void>
  hasDivider?: boolean
}

/** A switch that asks for a calendar when turning it on needs one. */
export function ReminderSwitch({
  isEnabled,
  onEnable,
  onDisable,
  ...rowProps
}: ReminderSwitchProps) {
  const { showError } = useToast()
  const { runAction, picker } = useCalendarSetup(onEnable)
  return (
    <>
      <SwitchRow
        {...rowProps}
        icon={BellRing}
        value={isEnabled}
        onChange={(isOn) => (isOn ? runAction() : onDisable().catch(showError))}
      />
      <CalendarPickerSheet isOpen={picker.isOpen} onClose={picker.close} />
    </>
  )
}
