import { openSocket } from "./socket"
import { createCustomer } from "./users"

/** Signs up a customer and opens their socket and support thread. */
export async function openSupportChat(server) {
  const customer = await createCustomer(server)
  const { id: threadId } = await customer.call("getSupportThread")
  return { customer, threadId, client: await openSocket(server, customer) }
}

/** Follows every cursor of a paged route. */
export async function listAllItems(user, routeName, { params, query } = {}) {
  const items = []
  let cursor
  do {
    const page = await user.call(routeName, {
      params,
      query: { ...query, cursor },
    })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}
