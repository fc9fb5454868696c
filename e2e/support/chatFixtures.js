import { createRequest } from "../../server/test/support/requests"
import { openChat, sendMessages } from "./chat"
import { test as baseTest, expect } from "./fixtures"

export const GREETING = "Good morning, how can we help?"

export const test = baseTest.extend({
  /** A request whose thread has one message from the owner. */
  async serviceRequest({ server, owner, customer }, use) {
    const request = await createRequest(customer)
    await sendMessages(server, owner, request.threadId, [GREETING])
    await use(request)
  },
  /** The customer's phone, showing that thread. */
  async phone({ serviceRequest: _request, customer, openPhone }, use) {
    const phone = await openPhone({ user: customer })
    await openChat(phone.page, GREETING)
    await expect(getExactText(phone.page, GREETING)).toBeVisible()
    await use(phone)
  },
  sendReplies: ({ server, owner, serviceRequest }, use) =>
    use((texts) => sendMessages(server, owner, serviceRequest.threadId, texts)),
  listMessages: ({ owner, serviceRequest }, use) =>
    use(async () => {
      const params = { id: serviceRequest.threadId }
      return (await owner.call("listMessages", { params })).items
    }),
})

export function getExactText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}
