import type { Translation } from "../types"

export const quotes: Translation<"quotes"> = {
  title: "Preventivo",
  extraWorkTitle: "Preventivo per lavori extra",
  extraWorkHint: "Si aggiunge a quanto già concordato.",
  validUntil: "Scadenza {{date}}",
  includesVat: "di cui {{amount}} di IVA",
  vat: "IVA {{rate}}",
  showAllLines: "Mostra tutte le {{total}} voci",
  showDetails: "Mostra i dettagli",
  showEarlier_one: "Mostra 1 preventivo precedente",
  showEarlier_other: "Mostra {{count}} preventivi precedenti",
  agreedTotal: "Totale concordato",
  pdf: "PDF",
  sharePdf: "Salva o condividi in PDF",
  fileName: "Preventivo-{{reference}}.pdf",
  state: {
    expired: "Scaduto in data {{date}}",
    accepted: "Accettato",
    acceptedByPhone: "Accettato per telefono",
    declined: "Rifiutato",
    replaced: "Sostituito da uno più recente",
    voided: "Non più valido",
  },
  accept: "Accetta",
  askForChanges: "Chiedi una modifica",
  askForRenewal: "Chiedi un nuovo preventivo",
  changesMessage: "Nel preventivo da {{amount}} vorrei cambiare: ",
  renewalMessage:
    "Il preventivo da {{amount}} è scaduto. Potete inviarmene uno nuovo?",
  needsConnection: "Sei offline. Connettiti per accettare o rifiutare.",
  decline: {
    action: "Rifiuta",
    title: "Rifiutare il preventivo?",
    closesRequest:
      "La richiesta verrà chiusa. Se vuoi un preventivo diverso, chiedi una modifica.",
    keepsRequest: "Rifiuti solo questo preventivo. La richiesta resta aperta.",
    confirm: "Rifiuta preventivo",
    reasons: {
      price: "Troppo caro",
      elsewhere: "Ho scelto un'altra offerta",
      postponed: "Non per ora",
    },
  },
}
