export const auth = {
  signInText:
    "{{code}} is your {{firmName}} sign-in code. It expires in {{minutes}} minutes. Don't share it with anyone.",
  signInMail: {
    subject: "Your {{firmName}} sign-in code",
    instruction: "Enter this code in the app to sign in.",
  },
  confirmationMail: {
    subject: "Confirm your e-mail address for {{firmName}}",
    instruction: "Enter this code in the app to confirm your e-mail address.",
  },
  mailFootnote:
    "It expires in {{minutes}} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this message.",
}
