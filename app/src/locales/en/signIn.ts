export const signIn = {
  phone: {
    title: "A qualified technician, when you need one",
    instructions:
      "Enter your phone number and we'll text you a six-digit code.",
    label: "Phone number",
    sendCode: "Send code",
    haveCode: "I already have a code",
    privacy:
      "Your details are used only to deliver the service and are never shared.",
  },
  code: {
    header: "Sign in",
    title: "Enter your code",
    label: "Six-digit code",
    sms: "We texted it to {{phone}}.",
    email:
      "If {{phone}} has a confirmed e-mail address, we've sent the code there.",
    existing: "Use the code that you were given for {{phone}}.",
    resend: "Text me a new code",
    resendIn: "You can ask for a new code in {{countdown}}",
    resent: "New code sent",
    sendByEmail: "Get the code by e-mail",
  },
  lock: {
    title: "Too many wrong codes",
    message: "Sign-in with this number is locked for now.",
    countdown: "Try again in {{countdown}}",
  },
  setup: {
    title: "Set up your profile",
    instructions: "Tell us who to ask for and where to come.",
    defaultAddress: "Default address",
    save: "Save and continue",
    changeNumber: "Change number",
  },
  signedOut: {
    expired:
      "Your session has expired. Sign in again to pick up where you left off.",
    revoked: "This phone was signed out of your account.",
    deleted: "Your account and your data have been deleted.",
  },
  offline: "You're offline. Connect to the internet to sign in.",
  emergencyCall: "Emergency? Call us now",
}
