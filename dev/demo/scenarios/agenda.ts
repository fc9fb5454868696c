import { RequestScenario } from "../RequestScenario"
import type { TechnicianKey } from "../staff"
import type { Demo } from "../types"
import { createCaller } from "./callers"
import { ROUTINE_JOBS, type RoutineJobKey } from "./routineJobs"

const LEAD_TIME_DAYS = 8

type AgendaRow = [
  day: number,
  time: string,
  technician: TechnicianKey,
  job: RoutineJobKey,
]

const AGENDA: AgendaRow[] = [
  [-4, "09:00", "marco", "charger"],
  [-4, "10:30", "sara", "filters"],
  [-4, "14:00", "davide", "boiler"],
  [-3, "08:30", "davide", "radiator"],
  [-3, "09:00", "chiara", "inverter"],
  [-3, "11:00", "marco", "intercom"],
  [-3, "14:00", "sara", "splitUnit"],
  [-2, "08:30", "andrea", "boiler"],
  [-2, "09:30", "sara", "tap"],
  [-2, "14:30", "marco", "panels"],
  [-1, "08:30", "sara", "boiler"],
  [-1, "09:00", "marco", "splitUnit"],
  [-1, "11:00", "davide", "drain"],
  [-1, "15:00", "youssef", "lights"],
  [0, "08:30", "marco", "breaker"],
  [0, "11:00", "marco", "inverter"],
  [0, "15:00", "marco", "lights"],
  [0, "09:00", "sara", "splitUnit"],
  [0, "14:00", "sara", "tap"],
  [0, "13:00", "davide", "boiler"],
  [0, "16:30", "davide", "drain"],
  [0, "09:00", "chiara", "panels"],
  [0, "14:00", "chiara", "charger"],
  [0, "10:00", "youssef", "intercom"],
  [0, "16:00", "youssef", "breaker"],
  [0, "08:30", "andrea", "radiator"],
  [0, "11:30", "andrea", "filters"],
  [1, "08:30", "davide", "boiler"],
  [1, "10:00", "chiara", "inverter"],
  [1, "11:00", "sara", "filters"],
  [1, "14:00", "marco", "charger"],
  [2, "09:00", "marco", "panels"],
  [2, "14:00", "sara", "radiator"],
  [3, "09:00", "andrea", "splitUnit"],
  [3, "15:00", "marco", "intercom"],
  [4, "09:00", "marco", "lights"],
  [4, "10:00", "davide", "tap"],
]

function addTimeOff({ timeline, users }: Demo) {
  const periods = [
    {
      technician: users.davide,
      ...timeline.getWorkdayPeriod(0, "08:00", "12:00"),
    },
    {
      technician: users.chiara,
      start: timeline.getWorkdayTime(3, "08:00").toISOString(),
      end: timeline.getWorkdayTime(5, "18:00").toISOString(),
    },
  ]
  for (const { technician, ...body } of periods) {
    timeline.addStep(timeline.getWorkdayTime(-15, "09:00"), () =>
      users.owner.call("addTimeOff", { params: { id: technician.id }, body })
    )
  }
}

/** Fills the days around today with time off and with routine jobs that were phoned in. */
export function addAgenda(demo: Demo) {
  addTimeOff(demo)

  AGENDA.forEach(([day, time, technician, job], index) => {
    const { durationMin, workDone, ...fields } = ROUTINE_JOBS[job]
    new RequestScenario(demo)
      .setTime(day - LEAD_TIME_DAYS, time)
      .waitMinutes(index)
      .phoneInRequest({
        type: "intervention",
        siteType: "residential",
        ...fields,
        ...createCaller(index),
      })
      .waitMinutes(2)
      .bookDirectly({ technician, day, time, durationMin })
      .carryOutVisit({ workDone })
  })
}
