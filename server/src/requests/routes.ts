import type { RouteHandlers } from "../http/handlers"
import { createRequest } from "./create/createRequest"
import { getRequest } from "./detail/getRequest"
import { countRequests } from "./list/countRequests"
import { listRequests } from "./list/listRequests"
import { addPrivateNote } from "./office/addPrivateNote"
import { getOfficeDetail } from "./office/getOfficeDetail"
import { markRequestSeen } from "./office/markRequestSeen"
import { setRequestUrgency } from "./office/setRequestUrgency"
import { lookUpCustomer } from "./phonedIn/callerAccount"
import { correctCustomerPhone } from "./phonedIn/correctCustomerPhone"
import { createPhonedInRequest } from "./phonedIn/createPhonedInRequest"
import { setRequestStatus } from "./setRequestStatus"

export const requestHandlers = {
  createRequest,
  listRequests,
  countRequests,
  getRequest: (context, { params }) => getRequest(context, params.id),
  setRequestStatus,
  getOfficeDetail,
  addPrivateNote,
  markRequestSeen,
  setRequestUrgency,
  lookUpCustomer,
  createPhonedInRequest,
  correctCustomerPhone,
} satisfies Partial<RouteHandlers>
