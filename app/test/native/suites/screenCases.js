import { CUSTOMERS } from "../../../../dev/demo/customers"
import { OWNER, TECHNICIANS } from "../../../../dev/demo/staff"

/** Titles of the demo firm's requests. */
const SUBMITTED = "No heating"
const EMERGENCY = "Burning smell at panel"
const QUOTED = "Not cooling"
const QUOTED_BY_LINE = "6 kW roof installation"
const OFFERED = "Flickering lights"
const BOOKED = "Yearly boiler service"
const IN_PROGRESS = "Compressor trips the line"
const COMPLETED = "Power cuts when the oven is on"

/*
 * A case names a screen of the stack, or a tab.
 *   request   Title of the request whose ids are the route's params.
 *   text      A text or label that shows once the screen has its data.
 *   overlays  For each sheet or dialog, the buttons that open it.
 */

const COMMON_CASES = [
  { name: "Chats", text: /Not cooling/ },
  {
    name: "Profile",
    text: "Notifications",
    overlays: [["Language"], ["Sign out"]],
  },
  {
    name: "Chat",
    request: QUOTED,
    text: /Quote sent/,
    overlays: [["Add a photo"]],
  },
  { name: "WorkReport", request: COMPLETED, text: "Work done" },
  { name: "PhotoViewer", request: QUOTED, text: /^Photo 1 of/ },
  { name: "EditProfile", text: "Name and e-mail" },
  {
    name: "Privacy",
    text: /This phone/,
    overlays: [["What we keep and why"], ["Reminder calendar"]],
  },
  { name: "DeleteAccount", text: "What stays" },
]

const CUSTOMER_CASES = [
  { name: "Home", text: QUOTED },
  {
    name: "Appointments",
    text: BOOKED,
    overlays: [["Change time"], ["Cancel visit"]],
  },
  {
    name: "RequestDetail",
    request: QUOTED,
    text: "Ask for changes",
    overlays: [["Decline"], ["Cancel request"]],
  },
  {
    name: "NewRequest",
    params: { area: "climate" },
    text: "Leaking water",
    overlays: [[/Change service area/], [/Change address/], ["Another day"]],
  },
  {
    name: "NewRequest",
    params: { area: "emergency_electrical" },
    text: "Stay safe first",
  },
  {
    name: "PendingRequest",
    params: { clientId: "unsent" },
    text: "Not sent yet",
  },
  { name: "History", text: COMPLETED },
  {
    name: "BookAppointment",
    user: CUSTOMERS.nicolo,
    request: OFFERED,
    text: "Pick a time that suits you",
    overlays: [["None of these work"]],
  },
  { name: "BookingConfirmed", request: BOOKED, text: "You're booked" },
  { name: "Addresses", text: /Bologna/ },
  { name: "EditAddress", params: {}, text: "New address" },
]

const STAFF_CASES = [
  { name: "Inbox", text: EMERGENCY, overlays: [[/Filter by area/]] },
  { name: "Agenda", text: /Car charger/, overlays: [[/Go to a date/]] },
  {
    name: "Agenda",
    user: TECHNICIANS.marco,
    text: "Add my visits to my calendar",
  },
  {
    name: "RequestDetail",
    request: SUBMITTED,
    text: "Private notes",
    overlays: [
      ["Offer slots"],
      ["Book directly"],
      ["Add a private note"],
      ["More actions"],
      ["More actions", "Cancel request"],
      ["More actions", "Erase this customer"],
    ],
  },
  {
    name: "RequestDetail",
    request: QUOTED,
    text: "Private notes",
    overlays: [["Accept by phone"]],
  },
  { name: "PhonedInRequest", text: "Who's calling?" },
  {
    name: "SendQuote",
    request: SUBMITTED,
    text: "One amount",
    overlays: [[/Valid until/]],
  },
  { name: "SendQuote", request: QUOTED_BY_LINE, text: "Add a line" },
  {
    name: "Visit",
    request: BOOKED,
    text: "Reschedule",
    overlays: [
      ["On my way"],
      ["No access"],
      ["Reschedule"],
      ["Reassign"],
      ["Cancel visit"],
    ],
  },
  {
    name: "FinishVisit",
    request: IN_PROGRESS,
    text: "How did it go?",
    overlays: [["Add signature"]],
  },
  {
    name: "Team",
    text: TECHNICIANS.marco.fullName,
    overlays: [["Add a team member"]],
  },
  {
    name: "StaffMember",
    request: BOOKED,
    text: "Weekly hours",
    overlays: [
      ["Change name"],
      ["Monday"],
      ["Add time off"],
      ["Remove from the team"],
    ],
  },
  { name: "FirmDetails", text: "Phone numbers" },
]

export const ROLES = [
  {
    role: "a signed-out user",
    user: null,
    cases: [
      { name: "PhoneSignIn", text: "Send code", overlays: [[/Country code/]] },
      {
        name: "CodeEntry",
        params: { phone: "+393931234567", channel: "sms", resendAfter: 30 },
        text: "Enter your code",
      },
    ],
  },
  {
    role: "a new user",
    user: { phone: "+393937654321" },
    cases: [{ name: "ProfileSetup", text: "Set up your profile" }],
  },
  {
    role: "a customer",
    user: CUSTOMERS.anna,
    cases: [...CUSTOMER_CASES, ...COMMON_CASES],
  },
  { role: "staff", user: OWNER, cases: [...STAFF_CASES, ...COMMON_CASES] },
]
