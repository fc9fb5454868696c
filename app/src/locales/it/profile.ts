import type { Translation } from "../types"

export const profile: Translation<"profile"> = {
  sections: {
    account: "Account",
    firm: "Azienda",
    preferences: "Preferenze",
    help: "Aiuto",
  },
  notifications: {
    label: "Notifiche",
    customer: "Ti avvisiamo sempre se spostiamo o annulliamo una visita.",
    staff: "Ti avvisiamo sempre di emergenze e visite spostate o annullate.",
  },
  language: { label: "Lingua", automatic: "Come il telefono" },
  supportChat: "Scrivi all'assistenza",
  call: { customer: "Chiamaci", staff: "Chiama l'ufficio" },
  version: "Fusewell {{version}}",
  signOut: {
    label: "Esci",
    title: "Uscire da questo telefono?",
    message:
      "Bozze e promemoria vengono rimossi da questo telefono. Tutto ciò che hai inviato resta nel tuo account.",
    unsent_one: "{{count}} elemento non è ancora stato inviato e andrà perso.",
    unsent_other:
      "{{count}} elementi non sono ancora stati inviati e andranno persi.",
  },
  details: {
    title: "Nome ed e-mail",
    fullName: "Nome e cognome",
    phone: "Numero di telefono",
    phoneHint: "Accedi con questo numero, quindi non si può cambiare.",
    email: "E-mail",
    emailHint: "Per aggiornamenti e codici di accesso, dopo la conferma.",
    saved: "Dati salvati",
  },
  email: {
    confirmed: "E-mail confermata",
    unconfirmed: "E-mail da confermare",
    unconfirmedMessage:
      "Finché non la confermi, gli aggiornamenti ti arrivano via SMS.",
    confirm: "Conferma l'e-mail",
    instructions:
      "Inserisci il codice di sei cifre che abbiamo inviato a {{email}}.",
    resend: "Invia un nuovo codice",
  },
  addresses: {
    title: "Indirizzi",
    add: "Aggiungi un indirizzo",
    default: "Predefinito",
    emptyTitle: "Nessun indirizzo salvato",
    emptyMessage:
      "Salvane uno: per la prossima richiesta basteranno pochi tocchi.",
    newTitle: "Nuovo indirizzo",
    editTitle: "Modifica indirizzo",
    useAsDefault: "Indirizzo predefinito",
    useAsDefaultHint: "Lo proponiamo in ogni nuova richiesta.",
    save: "Salva l'indirizzo",
    saved: "Indirizzo salvato",
    delete: "Elimina l'indirizzo",
    deleteTitle: "Eliminare “{{label}}”?",
    deleteMessage: "Le richieste già inviate mantengono il loro indirizzo.",
    deleted: "Indirizzo eliminato",
  },
  privacy: {
    title: "Privacy e sicurezza",
    promiseTitle: "I tuoi dati restano da noi",
    promise:
      "Li usiamo solo per fornire il servizio. Viaggiano cifrati e non li condividiamo mai con terzi.",
    yourData: "I tuoi dati",
    whatWeKeep: "Cosa conserviamo e perché",
    download: "Scarica i miei dati",
    downloadFileName: "fusewell-i-miei-dati.json",
    kept: {
      contact: {
        title: "Nome, telefono ed e-mail",
        reason: "Per farti accedere e aggiornarti sui lavori.",
      },
      places: {
        title: "Indirizzi e posizione",
        reason:
          "Perché il tecnico possa trovarti. Leggiamo la posizione solo quando attivi “Usa la mia posizione”.",
      },
      jobs: {
        title: "Richieste, foto e chat",
        reason:
          "Per capire il guasto, preparare il preventivo e registrare il lavoro. Dalle foto rimuoviamo i dati di posizione.",
      },
      work: {
        title: "Orari, visite e messaggi",
        reason:
          "Per organizzare le giornate della squadra e sapere chi ha svolto ogni lavoro.",
      },
      phones: {
        title: "Telefoni connessi",
        reason:
          "Il modello e l'ultimo utilizzo, così puoi accorgerti se uno non è tuo.",
      },
      calendar: {
        title: "Niente dal tuo calendario",
        reason:
          "I promemoria vengono scritti su questo telefono. Il tuo calendario non ci viene mai inviato.",
      },
    },
  },
  sessions: {
    title: "Telefoni connessi",
    current: "Questo telefono",
    unnamed: "Telefono sconosciuto",
    lastUsed: "Ultimo utilizzo: {{time}}",
    signOutDevice: "Esci da {{device}}",
    confirmTitle: "Uscire da “{{device}}”?",
    confirmMessage:
      "Perde subito l'accesso e i tuoi dati vengono rimossi appena torna in rete.",
    signedOut: "Telefono disconnesso",
  },
  deletion: {
    title: "Elimina account",
    heading: "Non si può tornare indietro",
    removedTitle: "Cosa viene eliminato",
    keptTitle: "Cosa resta",
    removed: {
      identity: "Nome, numero, e-mail e indirizzi",
      content: "Le tue foto e il testo delle tue chat",
      requests:
        "Le richieste non completate. Le visite in programma vengono annullate.",
      staffIdentity: "Numero, e-mail, orari di lavoro e assenze",
      access: "Il tuo accesso alle richieste e alle chat dell'azienda",
      device: "I promemoria e tutto ciò che è salvato su questo telefono",
    },
    kept: {
      customer:
        "I lavori completati restano nei nostri registri con numero, tipo, date, importi e tecnico, senza nulla che ti riguardi.",
      staff:
        "I lavori che hai seguito e i messaggi che hai scritto restano nei registri dell'azienda, con il tuo nome.",
    },
    confirmLabel: "Scrivi {{word}} per confermare",
    confirm: "Elimina il mio account",
    offline: "Sei offline. Connettiti per eliminare l'account.",
  },
}
