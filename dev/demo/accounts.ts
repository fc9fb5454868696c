import { findLatestCode } from "../sentMessage"
import { CUSTOMERS, type CustomerKey, type DemoCustomer } from "./customers"
import { DemoUser, type DemoServer } from "./DemoUser"
import { OWNER, TECHNICIANS, type TechnicianKey } from "./staff"

export type StaffKey = TechnicianKey | "owner"
export type DemoUsers = Record<CustomerKey | StaffKey, DemoUser>

async function signIn(server: DemoServer, phone: string) {
  await server.anonymous.call("requestCode", { body: { phone } })
  const code = findLatestCode(server.sentMessages, phone)
  const body = { phone, code }
  return new DemoUser(
    server,
    await server.anonymous.call("verifyCode", { body })
  )
}

async function createCustomer(
  server: DemoServer,
  { phone, fullName, email, addresses }: DemoCustomer
) {
  const customer = await signIn(server, phone)
  await customer.call("updateMe", { body: { fullName, email } })
  for (const address of addresses) {
    await customer.call("createAddress", { body: address })
  }
  if (email) {
    await customer.call("sendEmailCode")
    await customer.call("confirmEmail", {
      body: { code: findLatestCode(server.sentMessages, email) },
    })
  }
  return customer
}

export async function createAccounts(server: DemoServer): Promise<DemoUsers> {
  const owner = await signIn(server, OWNER.phone)
  await owner.call("updateStaffMember", {
    params: { id: owner.id },
    body: { trades: [] },
  })
  const users: Record<string, DemoUser> = { owner }

  for (const [key, technician] of Object.entries(TECHNICIANS)) {
    await owner.call("addStaffMember", { body: technician })
    users[key] = await signIn(server, technician.phone)
  }
  for (const [key, customer] of Object.entries(CUSTOMERS)) {
    users[key] = await createCustomer(server, customer)
  }
  return users as DemoUsers
}
