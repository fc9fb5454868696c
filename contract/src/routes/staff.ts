import {
  createStaffMemberSchema,
  createTimeOffSchema,
  staffMemberSchema,
  timeOffSchema,
  updateStaffMemberSchema,
} from "../schemas/staff"
import { createPageSchema, idParamsSchema } from "../values/common"
import type { RouteTable } from "./definition"

export const staffRoutes = {
  listStaff: {
    method: "GET",
    path: "/staff",
    summary: "List the team",
    access: "staff",
    response: createPageSchema(staffMemberSchema),
  },
  addStaffMember: {
    method: "POST",
    path: "/staff",
    summary: "Add a staff account",
    access: "owner",
    body: createStaffMemberSchema,
    response: staffMemberSchema,
    status: 201,
  },
  updateStaffMember: {
    method: "PATCH",
    path: "/staff/:id",
    summary: "Update a staff member's name, trades, hours or duties",
    access: "owner",
    params: idParamsSchema,
    body: updateStaffMemberSchema,
    response: staffMemberSchema,
  },
  removeStaffMember: {
    method: "DELETE",
    path: "/staff/:id",
    summary: "Remove a staff account",
    access: "owner",
    params: idParamsSchema,
  },
  addTimeOff: {
    method: "POST",
    path: "/staff/:id/time-off",
    summary: "Record a period of time off",
    access: "owner",
    params: idParamsSchema,
    body: createTimeOffSchema,
    response: timeOffSchema,
    status: 201,
  },
  removeTimeOff: {
    method: "DELETE",
    path: "/time-off/:id",
    summary: "Remove a period of time off",
    access: "owner",
    params: idParamsSchema,
  },
} as const satisfies RouteTable
