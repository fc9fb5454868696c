import type { Translation } from "../types"

export const notices: Translation<"notices"> = {
  dateTimePattern: "EEEE d MMMM 'alle' HH:mm",
  requestSubject: "{{heading}} (richiesta #{{number}})",
  toggleFootnote: "Puoi disattivare questi messaggi nell'app, dal tuo Profilo.",
  templates: {
    quote: {
      heading: "Il tuo preventivo è pronto",
      body: "Il preventivo per la tua richiesta #{{number}} è di {{amount}}.",
    },
    slots: {
      heading: "Scegli l'orario della visita",
      body: "Possiamo fissare la visita per la tua richiesta #{{number}}.",
    },
    requestReply: {
      heading: "Hai un nuovo messaggio",
      body: "Ti abbiamo scritto un messaggio sulla richiesta #{{number}}.",
    },
    supportReply: {
      heading: "Hai un nuovo messaggio",
      body: "Ti abbiamo scritto un messaggio nella chat di assistenza.",
    },
    visitBooked: {
      heading: "La tua visita è fissata",
      body: "La visita per la richiesta #{{number}} è fissata per {{dateTime}}.",
    },
    visitMoved: {
      heading: "La tua visita è stata spostata",
      body: "La visita per la richiesta #{{number}} è spostata a {{dateTime}}.",
    },
    visitCancelled: {
      heading: "La tua visita è annullata",
      body: "La visita di {{dateTime}} per la richiesta #{{number}} è annullata.",
    },
    visitNoAccess: {
      heading: "Non siamo riusciti a entrare",
      body: "Il tecnico è passato per la richiesta #{{number}} ma non è riuscito a entrare.",
    },
    visitReminder: {
      heading: "Promemoria della tua visita",
      body: "Ci vediamo {{dateTime}} per la richiesta #{{number}}.",
    },
    onWay: {
      heading: "Il tecnico è in arrivo",
      body: "{{technicianName}} è in viaggio per la richiesta #{{number}} e arriva verso le {{clockTime}}.",
    },
    assignmentAdded: {
      heading: "Hai una nuova visita",
      body: "Hai una nuova visita {{dateTime}} per la richiesta #{{number}}.",
    },
    assignmentMoved: {
      heading: "Una tua visita è stata spostata",
      body: "La tua visita per la richiesta #{{number}} è spostata a {{dateTime}}.",
    },
    assignmentCancelled: {
      heading: "Una tua visita è annullata",
      body: "La tua visita di {{dateTime}} per la richiesta #{{number}} è annullata.",
    },
    assignmentRemoved: {
      heading: "Una tua visita passa a un collega",
      body: "La tua visita di {{dateTime}} per la richiesta #{{number}} passa a un collega.",
    },
    emergency: {
      heading: "Nuova emergenza",
      body: "EMERGENZA. Sei reperibile ed è arrivata la richiesta #{{number}}.",
    },
    emergencyEscalation: {
      heading: "Nessuno ha visto questa emergenza",
      body: "EMERGENZA. Nessuno ha ancora aperto la richiesta #{{number}} e il cliente sta aspettando.",
    },
  },
  actions: {
    answerQuote: "Apri l'app per leggerlo e rispondere.",
    chooseTime: "Apri l'app per scegliere l'orario.",
    readReply: "Apri l'app per leggerlo.",
    changeTime: "Non puoi? Avvisaci dall'app.",
    openAgenda: "Controlla l'agenda nell'app.",
    openEmergency: "Aprila subito nell'app.",
    callToAnswer: "Per accettarlo o rifiutarlo chiama il {{supportPhone}}.",
    callToArrange: "Per concordare un orario chiama il {{supportPhone}}.",
    callToChange: "Non puoi? Chiama il {{supportPhone}}.",
    callIfAway: "Non c'è nessuno? Chiama il {{supportPhone}}.",
    callWithQuestions: "Per informazioni chiama il {{supportPhone}}.",
  },
}
