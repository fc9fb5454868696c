import type { Role } from "@fusewell/contract"
import { CUSTOMERS } from "./customers"
import { OWNER, TECHNICIANS } from "./staff"

export interface DemoLogin {
  role: Role
  fullName: string
  phone: string
  description: string
}

export const DEMO_LOGINS: DemoLogin[] = [
  { ...CUSTOMERS.anna, role: "customer", description: "Has a quote to answer" },
  {
    ...CUSTOMERS.nicolo,
    role: "customer",
    description: "Has times to choose from",
  },
  { ...OWNER, role: "staff", description: "Owner, runs the office" },
  { ...TECHNICIANS.marco, role: "staff", description: "Technician" },
]
