import type { Translation } from "../types"

export const sync: Translation<"sync"> = {
  stale: {
    offline: "Offline · aggiornato {{time}}",
    failed: "Non riusciamo ad aggiornare · dati di {{time}}",
  },
  needsConnection: "Sei offline. Per continuare serve la connessione.",
  moreFailed: "Non siamo riusciti a caricare il resto.",
  outbox: {
    sending: "In attesa · invio in corso…",
    waiting: "In attesa · parte appena torni online",
    failed: "Invio non riuscito",
    discardTitle: "Scartare senza inviare?",
    discardMessage: "Quello che hai scritto e allegato andrà perso.",
  },
  photo: {
    add: "Aggiungi una foto",
    camera: "Scatta una foto",
    photoLibrary: "Scegli dalle tue foto",
    denied: {
      camera: "L'accesso alla fotocamera è disattivato.",
      photoLibrary: "L'accesso alle foto è disattivato.",
      both: "L'accesso a fotocamera e foto è disattivato.",
    },
    deniedHint: "Per allegare foto, attivalo nelle impostazioni del telefono.",
    numbered: "Foto {{number}}",
    remove: "Rimuovi la foto {{number}}",
    uploading: "Caricamento della foto",
    uploadFailed: "Una foto non è ancora caricata. Riproveremo all'invio.",
    unavailable: "Foto non disponibile",
  },
  crash: {
    title: "Qualcosa è andato storto",
    message: "Le bozze e ciò che è in attesa di invio sono al sicuro.",
  },
}
