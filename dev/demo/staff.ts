import type { Trade, WorkingPeriod } from "@fusewell/contract"

interface DemoTechnician {
  fullName: string
  phone: string
  trades: Trade[]
  weeklyHours: WorkingPeriod[]
}

function createHours(
  weekdays: number[],
  start: string,
  end: string
): WorkingPeriod[] {
  return weekdays.map((weekday) => ({ weekday, start, end }))
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]
const FULL_TIME = createHours(MONDAY_TO_FRIDAY, "08:00", "18:00")
const WITH_SATURDAY = [...FULL_TIME, ...createHours([6], "08:00", "13:00")]

export const OWNER = { fullName: "Giulia Rinaldi", phone: "+393405550100" }

export const TECHNICIANS = {
  marco: {
    fullName: "Marco Bassi",
    phone: "+393405550101",
    trades: ["electrical", "climate", "photovoltaic"],
    weeklyHours: WITH_SATURDAY,
  },
  sara: {
    fullName: "Sara Monti",
    phone: "+393405550102",
    trades: ["climate", "boiler_plumbing"],
    weeklyHours: WITH_SATURDAY,
  },
  davide: {
    fullName: "Davide Russo",
    phone: "+393405550103",
    trades: ["boiler_plumbing"],
    weeklyHours: FULL_TIME,
  },
  chiara: {
    fullName: "Chiara Fabbri",
    phone: "+393405550104",
    trades: ["photovoltaic", "electrical"],
    weeklyHours: FULL_TIME,
  },
  youssef: {
    fullName: "Youssef Amrani",
    phone: "+393405550105",
    trades: ["electrical"],
    weeklyHours: FULL_TIME,
  },
  andrea: {
    fullName: "Andrea Neri",
    phone: "+393405550106",
    trades: ["climate", "boiler_plumbing"],
    weeklyHours: createHours(MONDAY_TO_FRIDAY, "08:00", "14:00"),
  },
} satisfies Record<string, DemoTechnician>

export type TechnicianKey = keyof typeof TECHNICIANS
