import type { Translation } from "../types"

export const workReport: Translation<"workReport"> = {
  title: "Rapporto di intervento",
  fileName: "rapporto-{{number}}-{{date}}.pdf",
  customer: "Cliente",
  visit: "Intervento",
  technician: "Tecnico",
  workDone: "Lavoro svolto",
  parts: "Materiali utilizzati",
  photos: "Foto",
  signature: "Firma del cliente",
  outcomes: {
    done: "Lavoro concluso",
    return_needed: "Serve un altro intervento",
    quote_to_follow: "Seguirà un preventivo",
  },
}
