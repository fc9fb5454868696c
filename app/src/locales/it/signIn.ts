import type { Translation } from "../types"

export const signIn: Translation<"signIn"> = {
  phone: {
    title: "Un tecnico qualificato, quando ti serve",
    instructions:
      "Inserisci il tuo numero: ti invieremo un codice di sei cifre via SMS.",
    label: "Numero di telefono",
    sendCode: "Invia il codice",
    haveCode: "Ho già un codice",
    privacy:
      "Usiamo i tuoi dati solo per fornire il servizio e non li condividiamo mai.",
  },
  code: {
    header: "Accedi",
    title: "Inserisci il codice",
    label: "Codice di sei cifre",
    sms: "L'abbiamo inviato via SMS al numero {{phone}}.",
    email:
      "Se il numero {{phone}} ha un indirizzo e-mail confermato, il codice è arrivato lì.",
    existing: "Usa il codice che hai ricevuto per il numero {{phone}}.",
    resend: "Inviami un nuovo SMS",
    resendIn: "Puoi chiedere un nuovo codice tra {{countdown}}",
    resent: "Nuovo codice inviato",
    sendByEmail: "Ricevi il codice via e-mail",
  },
  lock: {
    title: "Troppi codici errati",
    message: "Per ora l'accesso con questo numero è bloccato.",
    countdown: "Riprova tra {{countdown}}",
  },
  setup: {
    title: "Crea il tuo profilo",
    instructions: "Dicci come ti chiami e dove ti troviamo.",
    defaultAddress: "Indirizzo predefinito",
    save: "Salva e continua",
    changeNumber: "Cambia numero",
  },
  signedOut: {
    expired:
      "La sessione è scaduta. Accedi di nuovo per riprendere da dove avevi lasciato.",
    revoked: "Questo telefono è stato disconnesso dal tuo account.",
    deleted: "Il tuo account e i tuoi dati sono stati eliminati.",
  },
  offline: "Sei offline. Connettiti a internet per accedere.",
  emergencyCall: "Emergenza? Chiamaci subito",
}
