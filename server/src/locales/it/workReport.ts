import type { Translation } from "../types"

export const workReport: Translation<"workReport"> = {
  title: "Rapporto di intervento",
  fileName: "rapporto-{{number}}-{{date}}.pdf",
  customer: "Cliente",
  visit: "Visita",
  technician: "Tecnico",
  workDone: "Lavoro svolto",
  parts: "Materiali utilizzati",
  photos: "Foto",
  signature: "Firma del cliente",
  outcomes: {
    done: "Lavoro concluso",
    return_needed: "Serve un'altra visita",
    quote_to_follow: "Seguirà un preventivo",
  },
}
