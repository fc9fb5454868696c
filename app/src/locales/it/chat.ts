import type { Translation } from "../types"

export const chat: Translation<"chat"> = {
  list: {
    title: "Chat",
    filter: "Mostra le chat",
    all: "Tutte",
    awaiting: "Senza risposta",
    newChat: "Scrivi all'assistenza",
    you: "Tu",
    customerEmpty: {
      title: "Ancora nessuna chat",
      message:
        "Ogni richiesta ha la sua chat. Per tutto il resto, scrivici pure.",
      action: "Fai una domanda",
    },
    staffEmpty: {
      title: "Ancora nessuna chat",
      message:
        "Qui arrivano i messaggi dei clienti. Per iniziare tu, apri una richiesta.",
      action: "Apri le richieste",
    },
    awaitingEmpty: {
      title: "Hai risposto a tutti",
      message: "Nessun cliente aspetta una risposta.",
      action: "Mostra tutte le chat",
    },
  },
  supportTitle: "Assistenza tecnica",
  generalSubject: "Domande generali",
  untitled: "Chat",
  call: "Chiama {{name}}",
  viewRequest: "Vedi la richiesta: {{status}}",
  empty: {
    customer: {
      title: "Come possiamo aiutarti?",
      message: "Scrivi qui ai nostri tecnici. Spesso una foto aiuta.",
    },
    staff: {
      title: "Ancora nessun messaggio",
      message: "Quello che scrivi qui lo vedono il cliente e tutta la squadra.",
    },
  },
  photo: "Foto",
  openPhoto: "Apri la foto",
  removedMessage: "Messaggio rimosso",
  state: { sent: "Inviato", read: "Letto" },
  cannotOpenLink: "Questo dispositivo non può aprire il link",
  resolve: "Non serve rispondere",
  jumpToLatest: "Vai all'ultimo messaggio",
  closed: "L'account di questo cliente è stato eliminato.",
  composer: {
    message: "Messaggio",
    send: "Invia il messaggio",
  },
  banner: {
    request: "Richiesta #{{number}} · {{area}}",
    newRequest: "Nuova richiesta",
    newEmergency: "Nuova emergenza",
  },
}
