export const reminders = {
  section: "Calendar reminders",
  supportLine: "Support: {{phone}}",
  paused: "Paused",
  offer: {
    message: "Want a reminder an hour before?",
    add: "Add to calendar",
    added:
      "You'll get an alert an hour before. If the visit changes, the reminder updates when you open the app.",
  },
  visit: {
    label: "Calendar reminder",
    off: "Get an alert an hour before",
    on: "Added to {{calendar}}",
    pending: "Not added yet",
  },
  automatic: {
    label: "Add my visits to my calendar",
    off: "With an alert an hour before, and no customer details",
    on: "New and changed visits go to {{calendar}} when the app is open",
  },
  picker: {
    title: "Reminder calendar",
    subtitle: "Your existing reminders move there too.",
    open: "Choose a calendar",
    change: "Change calendar",
    emptyTitle: "No calendar to write to",
    emptyMessage: "Add one in your phone's calendar app, then come back.",
  },
  issues: {
    accessDenied: {
      title: "Calendar access is off",
      message:
        "Visits stay booked, but we can't add or update reminders until you allow it.",
    },
    calendarUnchosen: {
      title: "Where should reminders go?",
      message: "We'll add them as soon as you choose.",
    },
    calendarMissing: {
      title: "Your reminder calendar is gone",
      message: "Choose another one and we'll put your reminders there.",
    },
    writeFailed: {
      title: "We couldn't update your calendar",
      message:
        "It may be out of date. The times in this app are the right ones.",
    },
  },
  leftovers: {
    remove: "Remove leftover reminders",
    description_zero: "From past or cancelled visits",
    description_one: "1 from a past or cancelled visit",
    description_other: "{{count}} from past or cancelled visits",
    removed_zero: "No leftover reminders to remove",
    removed_one: "1 reminder removed",
    removed_other: "{{count}} reminders removed",
    failed: "Some reminders couldn't be removed. We'll try again.",
  },
}
