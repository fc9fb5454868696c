export const profile = {
  sections: {
    account: "Account",
    firm: "Firm",
    preferences: "Preferences",
    help: "Help",
  },
  notifications: {
    label: "Notifications",
    customer: "We always tell you if we move or cancel a visit.",
    staff: "Emergencies and moved or cancelled visits always reach you.",
  },
  language: { label: "Language", automatic: "Same as this phone" },
  supportChat: "Chat with support",
  call: { customer: "Call us", staff: "Call the office" },
  version: "Fusewell {{version}}",
  signOut: {
    label: "Sign out",
    title: "Sign out of this phone?",
    message:
      "Drafts and calendar reminders are removed from this phone. Everything you've sent stays in your account.",
    unsent_one: "{{count}} item hasn't been sent yet and will be lost.",
    unsent_other: "{{count}} items haven't been sent yet and will be lost.",
  },
  details: {
    title: "Name and e-mail",
    fullName: "Full name",
    phone: "Phone number",
    phoneHint: "You sign in with this number, so it can't be changed.",
    email: "E-mail",
    emailHint: "For updates and sign-in codes, once you confirm it.",
    saved: "Details saved",
  },
  email: {
    confirmed: "E-mail confirmed",
    unconfirmed: "E-mail not confirmed yet",
    unconfirmedMessage:
      "Until you confirm it, updates reach you by text message.",
    confirm: "Confirm e-mail",
    instructions: "Enter the six-digit code that we sent to {{email}}.",
    resend: "Send a new code",
  },
  addresses: {
    title: "Addresses",
    add: "Add an address",
    default: "Default",
    emptyTitle: "No saved addresses",
    emptyMessage: "Save one, and your next request takes just a few taps.",
    newTitle: "New address",
    editTitle: "Edit address",
    useAsDefault: "Default address",
    useAsDefaultHint: "New requests start with this address.",
    save: "Save address",
    saved: "Address saved",
    delete: "Delete address",
    deleteTitle: "Delete “{{label}}”?",
    deleteMessage: "Requests that you've already sent keep their address.",
    deleted: "Address deleted",
  },
  privacy: {
    title: "Privacy and Security",
    promiseTitle: "Your data stays with us",
    promise:
      "We use it only to deliver the service. It's encrypted in transit and never shared with third parties.",
    yourData: "Your data",
    whatWeKeep: "What we keep and why",
    download: "Download my data",
    downloadFileName: "fusewell-my-data.json",
    kept: {
      contact: {
        title: "Name, phone and e-mail",
        reason: "To sign you in and keep you up to date about a job.",
      },
      places: {
        title: "Addresses and location",
        reason:
          "So that the technician can find you. We read your location only when you turn on “Use my location”.",
      },
      jobs: {
        title: "Requests, photos and chats",
        reason:
          "To understand the fault, quote for it and record the work. We remove the location hidden in photos.",
      },
      work: {
        title: "Hours, visits and messages",
        reason: "To plan the team's days and record who did each job.",
      },
      phones: {
        title: "Signed-in phones",
        reason:
          "The model and when it was last used, so that you can spot one that isn't yours.",
      },
      calendar: {
        title: "Nothing from your calendar",
        reason:
          "Reminders are written on this phone. Your calendar is never sent to us.",
      },
    },
  },
  sessions: {
    title: "Signed-in phones",
    current: "This phone",
    unnamed: "Unknown phone",
    lastUsed: "Last used {{time}}",
    signOutDevice: "Sign out {{device}}",
    confirmTitle: "Sign out {{device}}?",
    confirmMessage:
      "It loses access at once, and your data is removed from it when it next connects.",
    signedOut: "Phone signed out",
  },
  deletion: {
    title: "Delete Account",
    heading: "This can't be undone",
    removedTitle: "What goes",
    keptTitle: "What stays",
    removed: {
      identity: "Your name, number, e-mail and addresses",
      content: "Your photos and the text of your chats",
      requests:
        "Requests that aren't completed. Upcoming visits are cancelled.",
      staffIdentity: "Your number, e-mail, working hours and time off",
      access: "Your access to the firm's requests and chats",
      device: "Calendar reminders and everything saved on this phone",
    },
    kept: {
      customer:
        "Completed jobs stay in our books with their number, type, dates, amounts and technician, and nothing about you.",
      staff:
        "The jobs that you worked on and the messages that you wrote stay in the firm's records, with your name.",
    },
    confirmLabel: "Type {{word}} to confirm",
    confirm: "Delete my account",
    offline: "You're offline. Connect to delete your account.",
  },
}
