import type { Translation } from "../types"

export const newRequest: Translation<"newRequest"> = {
  header: { intervention: "Nuova richiesta", quote: "Nuovo preventivo" },
  send: "Invia richiesta",
  sendsWhenOnline: "Sei offline. La inviamo appena torni online.",
  draft: {
    saved: "Bozza salvata",
    discard: "Scarta bozza",
    discardTitle: "Scartare la bozza?",
    discardMessage: "Quello che hai scritto e allegato andrà perso.",
  },
  type: "Tipo di richiesta",
  area: "Servizio",
  changeArea: "{{area}}. Cambia servizio",
  commonChoices: { intervention: "Problemi comuni", quote: "Lavori comuni" },
  title: "Titolo",
  titlePlaceholder: "Scegli qui sopra o scrivi tu",
  description: "Descrizione",
  descriptionPlaceholder: {
    intervention: "Cosa succede, e da quando?",
    quote: "Di quale lavoro hai bisogno?",
  },
  photos: "Foto · facoltative · {{total}} di {{maximum}}",
  siteType: "Tipo di impianto",
  urgent: "È urgente",
  urgentHint: "Le richieste urgenti hanno la precedenza.",
  site: {
    label: "Indirizzo",
    choose: "Scegli un indirizzo",
    change: "Cambia indirizzo: {{address}}",
    add: "Aggiungi un indirizzo",
    optionalHint: "Facoltativo, basta la tua posizione",
    new: "Nuovo indirizzo",
    newHint: "Lo salviamo per la prossima volta",
    locationOnly: "Solo la mia posizione",
    required: "Scegli un indirizzo o usa la tua posizione.",
    useLocation: "Usa la mia posizione",
    locating: "Cerchiamo la tua posizione…",
    located: "Posizione aggiunta alla richiesta",
    denied: "L'accesso alla posizione è disattivato: ci serve un indirizzo.",
    unavailable: "Non troviamo la tua posizione. Riprova o usa un indirizzo.",
  },
  windows: {
    label: "Orari preferiti · fino a {{maximum}}",
    pickDay: "Un altro giorno",
    sheetTitle: "Quando ti va bene?",
    dayPart: "Fascia oraria",
    morning: "Mattina",
    afternoon: "Pomeriggio",
    allDay: "Qualsiasi",
    add: "Aggiungi questo orario",
  },
  safety: {
    title: "Prima mettiti al sicuro",
    switchOff: "Se è sicuro, stacca l'interruttore generale.",
    keepAway: "Non toccare cavi bagnati o danneggiati.",
    getOut: "Incendio o feriti? Esci e chiama i soccorsi.",
    offline:
      "Sei offline: la richiesta non ci arriva.\nChiama subito il {{phone}}.",
    callPublic: "Chiama il {{number}}",
  },
  symptoms: {
    trippingBreaker: {
      title: "Scatta il salvavita",
      description: "Il salvavita continua a scattare.",
    },
    deadSocket: {
      title: "Presa guasta",
      description: "Una presa o un interruttore non funziona più.",
    },
    flickeringLights: {
      title: "Luci che sfarfallano",
      description: "Le luci sfarfallano o non si accendono.",
    },
    intercomFault: {
      title: "Citofono o cancello",
      description: "Il citofono o il cancello automatico non funziona.",
    },
    newSockets: {
      title: "Prese o punti luce",
      description: "Vorrei aggiungere prese o punti luce.",
    },
    rewiring: {
      title: "Rifacimento impianto",
      description: "L'impianto è vecchio e va rifatto.",
    },
    newPanel: {
      title: "Nuovo quadro",
      description: "Vorrei sostituire il quadro elettrico.",
    },
    carCharger: {
      title: "Ricarica auto",
      description: "Vorrei installare una wallbox per l'auto elettrica.",
    },
    notCooling: {
      title: "Non raffredda",
      description: "L'unità funziona, ma l'aria che esce non è fredda.",
    },
    drippingUnit: {
      title: "Perde acqua",
      description: "L'unità interna gocciola.",
    },
    noisyUnit: {
      title: "Fa rumore",
      description: "L'unità fa un rumore insolito.",
    },
    deadUnit: {
      title: "Non si accende",
      description: "L'unità non si accende.",
    },
    newUnit: {
      title: "Nuovo climatizzatore",
      description: "Vorrei installare un nuovo climatizzatore.",
    },
    heatPump: {
      title: "Pompa di calore",
      description: "Vorrei installare una pompa di calore.",
    },
    unitService: {
      title: "Pulizia e manutenzione",
      description: "Vorrei far pulire e controllare il climatizzatore.",
    },
    noHotWater: {
      title: "Niente acqua calda",
      description: "Dai rubinetti non esce acqua calda.",
    },
    noHeating: {
      title: "Termosifoni freddi",
      description:
        "Il riscaldamento è acceso, ma i termosifoni restano freddi.",
    },
    waterLeak: {
      title: "Perdita d'acqua",
      description: "Un tubo, un rubinetto o la caldaia perde acqua.",
    },
    blockedDrain: {
      title: "Scarico intasato",
      description: "Uno scarico è intasato o si svuota lentamente.",
    },
    boilerService: {
      title: "Manutenzione caldaia",
      description: "È ora della manutenzione annuale della caldaia.",
    },
    newBoiler: {
      title: "Nuova caldaia",
      description: "Vorrei sostituire la caldaia.",
    },
    bathroomPlumbing: {
      title: "Impianto del bagno",
      description: "Vorrei rifare l'impianto idraulico del bagno.",
    },
    lowOutput: {
      title: "Produce poco",
      description: "L'impianto produce meno del solito.",
    },
    inverterError: {
      title: "Errore inverter",
      description: "L'inverter segnala un errore o è spento.",
    },
    batteryFault: {
      title: "Batteria guasta",
      description: "La batteria non si carica o non si scarica.",
    },
    damagedPanel: {
      title: "Pannello danneggiato",
      description: "Un pannello è rotto o si è staccato.",
    },
    newSolarSystem: {
      title: "Nuovo impianto",
      description: "Vorrei installare un impianto fotovoltaico.",
    },
    newBattery: {
      title: "Batteria di accumulo",
      description: "Vorrei aggiungere una batteria di accumulo.",
    },
    panelCleaning: {
      title: "Pulizia e controllo",
      description: "Vorrei far pulire e controllare i pannelli.",
    },
    noPower: {
      title: "Manca la corrente",
      description: "La corrente è saltata e non torna.",
    },
    sparks: {
      title: "Scintille",
      description: "Escono scintille da una presa o dal quadro.",
    },
    burningSmell: {
      title: "Odore di bruciato",
      description: "C'è odore di bruciato da una presa o dal quadro.",
    },
    wetWiring: {
      title: "Acqua sull'impianto",
      description: "L'acqua ha raggiunto cavi o prese.",
    },
  },
}
