import { revokeSession } from "../auth/sessions/endSessions"
import { listSessions } from "../auth/sessions/listSessions"
import { createSinglePage } from "../db/paging"
import type { RouteHandlers } from "../http/handlers"
import { createAddress } from "./addresses/createAddress"
import { deleteAddress } from "./addresses/deleteAddress"
import { selectAddresses } from "./addresses/queries"
import { updateAddress } from "./addresses/updateAddress"
import { deleteOwnAccount, eraseCustomer } from "./deletion/deleteAccount"
import { listErasures } from "./deletion/listErasures"
import { exportAccountData } from "./export/exportAccountData"
import { confirmEmail, sendEmailCode } from "./profile/confirmEmail"
import { getProfile } from "./profile/readProfile"
import { updateProfile } from "./profile/updateProfile"

export const accountHandlers = {
  getMe: getProfile,
  updateMe: updateProfile,
  deleteMe: deleteOwnAccount,
  exportMyData: exportAccountData,
  sendEmailCode,
  confirmEmail,
  listSessions,
  revokeSession: ({ db, actor }, { params }) =>
    revokeSession(db, actor.id, params.id),
  listAddresses: async ({ db, actor }) =>
    createSinglePage(await selectAddresses(db, actor.id)),
  createAddress,
  updateAddress,
  deleteAddress,
  eraseCustomer: (context, { params }) => eraseCustomer(context, params.id),
  listErasures,
} satisfies Partial<RouteHandlers>
