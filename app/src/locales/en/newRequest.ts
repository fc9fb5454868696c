export const newRequest = {
  header: { intervention: "New request", quote: "New quote" },
  send: "Send request",
  sendsWhenOnline: "You're offline. We'll send it when you're back online.",
  draft: {
    saved: "Draft saved",
    discard: "Discard draft",
    discardTitle: "Discard this draft?",
    discardMessage: "What you wrote and attached will be lost.",
  },
  type: "Request type",
  area: "Service area",
  changeArea: "{{area}}. Change service area",
  commonChoices: { intervention: "Common problems", quote: "Common jobs" },
  title: "Title",
  titlePlaceholder: "Pick one above, or write your own",
  description: "Description",
  descriptionPlaceholder: {
    intervention: "What happens, and since when?",
    quote: "What would you like done?",
  },
  photos: "Photos · optional · {{total}} of {{maximum}}",
  siteType: "System type",
  urgent: "It's urgent",
  urgentHint: "We look at urgent requests first.",
  site: {
    label: "Address",
    choose: "Choose an address",
    change: "Change address: {{address}}",
    add: "Add an address",
    optionalHint: "Optional, your location is enough",
    new: "New address",
    newHint: "We'll save it for next time",
    locationOnly: "Only my location",
    required: "Choose an address or use your location.",
    useLocation: "Use my location",
    locating: "Finding where you are…",
    located: "Location added to this request",
    denied: "Location access is off, so we need an address.",
    unavailable: "We couldn't find where you are. Try again or use an address.",
  },
  windows: {
    label: "Preferred times · up to {{maximum}}",
    pickDay: "Another day",
    sheetTitle: "When suits you?",
    dayPart: "Time of day",
    morning: "Morning",
    afternoon: "Afternoon",
    allDay: "Any time",
    add: "Add this time",
  },
  safety: {
    title: "Stay safe first",
    switchOff: "Turn off the main switch, if it's safe.",
    keepAway: "Don't touch wet or damaged wiring.",
    getOut: "Fire, or someone hurt? Get out and call the emergency services.",
    offline: "You're offline, so this won't reach us.\nCall {{phone}} now.",
    callPublic: "Call {{number}}",
  },
  symptoms: {
    trippingBreaker: {
      title: "Breaker trips",
      description: "The circuit breaker keeps tripping.",
    },
    deadSocket: {
      title: "Dead socket",
      description: "A socket or switch has stopped working.",
    },
    flickeringLights: {
      title: "Lights flicker",
      description: "The lights flicker or won't come on.",
    },
    intercomFault: {
      title: "Intercom or gate",
      description: "The intercom or automatic gate isn't working.",
    },
    newSockets: {
      title: "Sockets or lights",
      description: "I'd like to add sockets or light points.",
    },
    rewiring: {
      title: "Rewiring",
      description: "The wiring is old and needs replacing.",
    },
    newPanel: {
      title: "New panel",
      description: "I'd like to replace the electrical panel.",
    },
    carCharger: {
      title: "Car charger",
      description: "I'd like a charger for an electric car installed.",
    },
    notCooling: {
      title: "Not cooling",
      description: "The unit runs, but the air it blows is not cold.",
    },
    drippingUnit: {
      title: "Leaking water",
      description: "Water drips from the indoor unit.",
    },
    noisyUnit: {
      title: "Noisy",
      description: "The unit makes an unusual noise.",
    },
    deadUnit: {
      title: "Won't turn on",
      description: "The unit won't turn on.",
    },
    newUnit: {
      title: "New air conditioner",
      description: "I'd like a new air conditioner installed.",
    },
    heatPump: {
      title: "Heat pump",
      description: "I'd like a heat pump installed.",
    },
    unitService: {
      title: "Clean and service",
      description: "I'd like the air conditioning cleaned and serviced.",
    },
    noHotWater: {
      title: "No hot water",
      description: "There is no hot water from the taps.",
    },
    noHeating: {
      title: "No heating",
      description: "The heating is on, but the radiators stay cold.",
    },
    waterLeak: {
      title: "Water leak",
      description: "Water is leaking from a pipe, a tap or the boiler.",
    },
    blockedDrain: {
      title: "Blocked drain",
      description: "A drain is blocked or empties slowly.",
    },
    boilerService: {
      title: "Yearly boiler service",
      description: "The boiler is due for its yearly service.",
    },
    newBoiler: {
      title: "New boiler",
      description: "I'd like to replace the boiler.",
    },
    bathroomPlumbing: {
      title: "Bathroom plumbing",
      description: "I'd like the bathroom plumbing redone.",
    },
    lowOutput: {
      title: "Low output",
      description: "The system produces less than usual.",
    },
    inverterError: {
      title: "Inverter error",
      description: "The inverter shows an error or is off.",
    },
    batteryFault: {
      title: "Battery fault",
      description: "The battery won't charge or discharge.",
    },
    damagedPanel: {
      title: "Damaged panel",
      description: "A solar panel is cracked or has come loose.",
    },
    newSolarSystem: {
      title: "New solar system",
      description: "I'd like solar panels installed.",
    },
    newBattery: {
      title: "Add a battery",
      description: "I'd like to add a storage battery.",
    },
    panelCleaning: {
      title: "Clean and check",
      description: "I'd like the solar panels cleaned and checked.",
    },
    noPower: {
      title: "No power",
      description: "The power is out and won't come back on.",
    },
    sparks: {
      title: "Sparks",
      description: "There are sparks from a socket or the panel.",
    },
    burningSmell: {
      title: "Burning smell",
      description: "There is a burning smell from a socket or the panel.",
    },
    wetWiring: {
      title: "Water on wiring",
      description: "Water has reached wiring or sockets.",
    },
  },
}
