import type { Translation } from "../types"

export const documents: Translation<"documents"> = {
  taxNumber: "P. IVA",
  quote: {
    title: "Preventivo",
    extraWorkTitle: "Preventivo per lavori extra",
    fileName: "preventivo-{{reference}}.pdf",
    customer: "Cliente",
    issuedOn: "Data",
    validUntil: "Valido fino al",
    description: "Descrizione",
    quantity: "Q.tà",
    unitPrice: "Prezzo",
    vat: "IVA",
    amount: "Importo",
    net: "Imponibile",
    vatSubtotal: "IVA {{rate}} su {{net}}",
    total: "Totale",
    notes: "Note",
    statuses: {
      expired: "Scaduto",
      accepted: "Accettato",
      acceptedByPhone: "Accettato per telefono",
      declined: "Rifiutato",
      replaced: "Sostituito da uno più recente",
      voided: "Non più valido",
    },
  },
}
