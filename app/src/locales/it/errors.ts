import type { Translation } from "../types"

export const errors: Translation<"errors"> = {
  network_error: "Non riusciamo a collegarci. Controlla la rete e riprova.",
  invalid_input: "Alcuni dati non sono corretti. Controllali e riprova.",
  invalid_photo: "Non riusciamo a leggere questa foto. Provane un'altra.",
  wrong_code: "Il codice non è corretto. Controllalo e riprova.",
  code_expired: "Il codice è scaduto. Richiedine uno nuovo.",
  nonexistent_time: "A quell'ora scatta l'ora legale. Scegli un altro orario.",
  start_in_past: "Questo orario è già passato. Scegline uno successivo.",
  unauthenticated: "Accedi di nuovo per continuare.",
  session_expired: "È passato un po' di tempo. Accedi di nuovo per continuare.",
  session_revoked:
    "Questo telefono è stato disconnesso. Accedi di nuovo per continuare.",
  account_deleted: "Questo account è stato eliminato.",
  forbidden: "Il tuo account non può eseguire questa operazione.",
  not_found: "Non l'abbiamo trovato. Potrebbe essere stato rimosso.",
  address_not_found: "Questo indirizzo è stato rimosso. Scegline un altro.",
  photo_not_found: "Una foto non è più disponibile. Allegala di nuovo.",
  invalid_status:
    "Nel frattempo qualcosa è cambiato e non è più possibile farlo.",
  stale_update: "Qualcuno l'ha appena modificato. Controlla e riprova.",
  limit_reached:
    "Hai raggiunto il limite. Rimuovine uno per aggiungerne un altro.",
  quote_expired: "Questo preventivo è scaduto.",
  quote_not_open: "Questo preventivo ha già una risposta o è stato sostituito.",
  quote_not_accepted: "Prima bisogna accettare il preventivo.",
  slot_unavailable: "Orario non più disponibile",
  technician_unavailable: "Il tecnico non è libero a quell'ora.",
  phone_in_use: "Questo numero appartiene già a un altro account.",
  customer_signed_in:
    "Il cliente ha già effettuato l'accesso: il numero non si può cambiare.",
  last_owner: "L'azienda deve avere un titolare. Prima nominane un altro.",
  has_upcoming_visits:
    "Ci sono ancora visite in programma. Prima assegnale a un altro tecnico.",
  payload_too_large: "È troppo grande per essere inviato.",
  rate_limited: "Troppi tentativi. Aspetta un po' e riprova.",
  resend_too_soon:
    "Abbiamo appena inviato un codice. Aspetta un attimo prima di richiederlo.",
  sign_in_locked: "Troppi codici errati. Riprova tra 15 minuti.",
  internal_error: "Abbiamo avuto un problema tecnico. Riprova.",
  delivery_failed:
    "Non siamo riusciti a inviare il codice. Riprova tra poco o chiamaci.",
  service_unavailable:
    "Il servizio non è disponibile al momento. Riprova tra poco.",
  startFailed: {
    title: "Fusewell non riesce ad avviarsi",
    message:
      "Riprova. Se succede ancora, libera un po' di spazio e riavvia il telefono.",
  },
  validation: {
    required: "Compila questo campo.",
    tooShort: "Usa almeno {{minimum}} caratteri.",
    tooLong: "Usa al massimo {{maximum}} caratteri.",
    tooFew: "Scegline almeno {{minimum}}.",
    tooMany: "Scegline al massimo {{maximum}}.",
    tooLow: "Questo valore è troppo basso.",
    tooHigh: "Questo valore è troppo alto.",
    email: "Inserisci un indirizzo e-mail come nome@example.com.",
    phone: "Inserisci un numero di telefono valido.",
    text: "Contiene un carattere che non possiamo salvare.",
    invalid: "Controlla questo valore.",
  },
}
