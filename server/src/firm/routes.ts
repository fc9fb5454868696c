import { tzOffset } from "@date-fns/tz"
import { pingDatabase } from "../db/queries"
import type { RouteHandlers } from "../http/handlers"

export const firmHandlers = {
  async getHealth({ db }) {
    await pingDatabase(db)
    return { status: "ok" }
  },

  async getFirm(context) {
    const firm = await context.getFirm()
    return {
      ...firm,
      utcOffsetMin: tzOffset(firm.timeZone, context.clock.now()),
    }
  },
} satisfies Partial<RouteHandlers>
