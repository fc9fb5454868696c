import type { RequestEventKind } from "@fusewell/contract"
import type { LucideIcon } from "lucide-react-native"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CalendarX from "lucide-react-native/icons/calendar-x"
import Check from "lucide-react-native/icons/check"
import Eye from "lucide-react-native/icons/eye"
import FileText from "lucide-react-native/icons/file-text"
import Flag from "lucide-react-native/icons/flag"
import Phone from "lucide-react-native/icons/phone"
import Send from "lucide-react-native/icons/send"
import Truck from "lucide-react-native/icons/truck"
import UserRound from "lucide-react-native/icons/user-round"
import Wrench from "lucide-react-native/icons/wrench"
import X from "lucide-react-native/icons/x"

export const EVENT_ICONS: Record<RequestEventKind, LucideIcon> = {
  request_submitted: Send,
  request_phoned_in: Phone,
  request_seen: Eye,
  request_started: Wrench,
  request_completed: Check,
  request_not_carried_out: X,
  request_cancelled: X,
  urgency_raised: Flag,
  urgency_lowered: Flag,
  quote_sent: FileText,
  quote_accepted: Check,
  quote_accepted_by_phone: Phone,
  quote_declined: X,
  slots_offered: CalendarClock,
  slots_declined: CalendarClock,
  visit_booked: CalendarCheck,
  visit_moved: CalendarClock,
  visit_reassigned: UserRound,
  visit_change_requested: CalendarClock,
  visit_cancelled: CalendarX,
  visit_on_way: Truck,
  visit_no_access: CalendarX,
  visit_started: Wrench,
  visit_finished: Check,
}
