import { createSinglePage } from "../db/paging"
import type { RouteHandlers } from "../http/handlers"
import { addStaffMember } from "./addStaffMember"
import { listStaff } from "./readStaff"
import { removeStaffMember } from "./removeStaffMember"
import { addTimeOff, removeTimeOff } from "./timeOff/changeTimeOff"
import { updateStaffMember } from "./updateStaffMember"

export const staffHandlers = {
  listStaff: async (context) =>
    createSinglePage(await listStaff(context, context.db)),
  addStaffMember,
  updateStaffMember,
  removeStaffMember: (context, { params }) =>
    removeStaffMember(context, params.id),
  addTimeOff,
  removeTimeOff,
} satisfies Partial<RouteHandlers>
