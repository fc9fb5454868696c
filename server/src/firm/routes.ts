import { pingDatabase } from "../db/queries"
import type { RouteHandlers } from "../http/handlers"
import { getFirm, updateFirm } from "./firmDetails"

export const firmHandlers = {
  async getHealth({ db }) {
    await pingDatabase(db)
    return { status: "ok" }
  },
  getFirm,
  updateFirm,
} satisfies Partial<RouteHandlers>
