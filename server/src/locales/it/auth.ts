import type { Translation } from "../types"

export const auth: Translation<"auth"> = {
  signInText:
    "{{code}} è il tuo codice di accesso per {{firmName}}. Scade tra {{minutes}} minuti. Non condividerlo con nessuno.",
  signInMail: {
    subject: "Il tuo codice di accesso per {{firmName}}",
    instruction: "Inserisci questo codice nell'app per accedere.",
  },
  confirmationMail: {
    subject: "Conferma il tuo indirizzo e-mail per {{firmName}}",
    instruction:
      "Inserisci questo codice nell'app per confermare il tuo indirizzo e-mail.",
  },
  mailFootnote:
    "Scade tra {{minutes}} minuti. Non condividerlo con nessuno. Se non l'hai richiesto tu, puoi ignorare questo messaggio.",
}
