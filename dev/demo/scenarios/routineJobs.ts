import type { Trade } from "@fusewell/contract"

interface RoutineJob {
  area: Trade
  title: string
  description: string
  durationMin: number
  workDone: string
}

export const ROUTINE_JOBS = {
  breaker: {
    area: "electrical",
    title: "Tripping breaker",
    description: "The main breaker trips several times a day.",
    durationMin: 90,
    workDone: "Traced the fault to a damp outdoor socket and replaced it.",
  },
  lights: {
    area: "electrical",
    title: "New lights",
    description: "Fit three ceiling lights that the customer has bought.",
    durationMin: 90,
    workDone: "Fitted and tested three ceiling lights.",
  },
  intercom: {
    area: "electrical",
    title: "Intercom is silent",
    description: "The door opens, but neither side can hear the other.",
    durationMin: 60,
    workDone: "Replaced the speaker in the street panel.",
  },
  charger: {
    area: "electrical",
    title: "Car charger",
    description: "Fit a 7 kW wall charger in the garage.",
    durationMin: 180,
    workDone: "Fitted the charger on its own protected line.",
  },
  inverter: {
    area: "photovoltaic",
    title: "Inverter fault",
    description: "The inverter reports an insulation fault on wet mornings.",
    durationMin: 120,
    workDone: "Replaced two cracked connectors on the east string.",
  },
  panels: {
    area: "photovoltaic",
    title: "Panel cleaning",
    description: "Output is down by a fifth on last year.",
    durationMin: 120,
    workDone: "Washed the panels and checked the output of each string.",
  },
  splitUnit: {
    area: "climate",
    title: "Split unit install",
    description: "Fit a single split unit in the living room.",
    durationMin: 180,
    workDone: "Fitted both units, then tested the lines for leaks.",
  },
  filters: {
    area: "climate",
    title: "Air conditioner service",
    description: "Clean and check two indoor units.",
    durationMin: 60,
    workDone: "Cleaned the filters, coils and drains of both units.",
  },
  tap: {
    area: "boiler_plumbing",
    title: "Leaking tap",
    description: "The kitchen tap drips and leaks at its base.",
    durationMin: 90,
    workDone: "Replaced the cartridge and both hoses.",
  },
  boiler: {
    area: "boiler_plumbing",
    title: "Boiler service",
    description: "Yearly service with a flue gas check.",
    durationMin: 120,
    workDone: "Serviced the boiler. Flue readings are within limits.",
  },
  drain: {
    area: "boiler_plumbing",
    title: "Blocked drain",
    description: "The shower tray takes ten minutes to empty.",
    durationMin: 60,
    workDone: "Cleared the trap and flushed the waste pipe.",
  },
  radiator: {
    area: "boiler_plumbing",
    title: "Cold radiator",
    description: "One bedroom radiator stays cold.",
    durationMin: 90,
    workDone: "Replaced a seized valve and bled the system.",
  },
} satisfies Record<string, RoutineJob>

export type RoutineJobKey = keyof typeof ROUTINE_JOBS
