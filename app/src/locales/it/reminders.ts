import type { Translation } from "../types"

export const reminders: Translation<"reminders"> = {
  section: "Promemoria nel calendario",
  supportLine: "Assistenza: {{phone}}",
  paused: "In pausa",
  offer: {
    message: "Vuoi un promemoria un'ora prima?",
    add: "Aggiungi al calendario",
    added:
      "Riceverai un avviso un'ora prima. Se la visita cambia, il promemoria si aggiorna quando apri l'app.",
  },
  visit: {
    label: "Promemoria",
    off: "Nel calendario, con avviso un'ora prima",
    on: "Aggiunto a {{calendar}}",
    pending: "Non ancora aggiunto",
  },
  automatic: {
    label: "Le mie visite nel calendario",
    off: "Con avviso un'ora prima e senza dati dei clienti",
    on: "Visite nuove e modifiche vanno in {{calendar}} quando l'app è aperta",
  },
  picker: {
    title: "Calendario da usare",
    subtitle: "Anche i promemoria che hai già passano lì.",
    open: "Scegli un calendario",
    change: "Cambia calendario",
    emptyTitle: "Nessun calendario modificabile",
    emptyMessage:
      "Aggiungine uno nell'app Calendario del telefono, poi torna qui.",
  },
  issues: {
    accessDenied: {
      title: "L'accesso al calendario è disattivato",
      message:
        "Le visite restano prenotate, ma senza accesso non possiamo aggiungere o aggiornare i promemoria.",
    },
    calendarUnchosen: {
      title: "Dove mettiamo i promemoria?",
      message: "Li aggiungiamo appena scegli.",
    },
    calendarMissing: {
      title: "Il calendario dei promemoria non c'è più",
      message: "Scegline un altro e ci metteremo i tuoi promemoria.",
    },
    writeFailed: {
      title: "Calendario non aggiornato",
      message:
        "Qualcosa non ha funzionato. Gli orari giusti sono quelli nell'app.",
    },
  },
  leftovers: {
    remove: "Rimuovi i vecchi promemoria",
    description_zero: "Di visite passate o annullate",
    description_one: "1 di una visita passata o annullata",
    description_other: "{{count}} di visite passate o annullate",
    removed_zero: "Nessun promemoria da rimuovere",
    removed_one: "1 promemoria rimosso",
    removed_other: "{{count}} promemoria rimossi",
    failed: "Alcuni promemoria non sono stati rimossi. Riproveremo.",
  },
}
