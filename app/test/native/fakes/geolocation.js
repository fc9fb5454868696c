import { phone } from "./phone"

const ERROR_CODE_TIMEOUT = 3

export default {
  /** With no `phone.position` and no `timeout`, neither callback is ever called. */
  getCurrentPosition(onSuccess, onError, { timeout = Infinity } = {}) {
    if (phone.locationErrorCode) onError({ code: phone.locationErrorCode })
    else if (phone.position) onSuccess({ coords: phone.position })
    else if (Number.isFinite(timeout)) onError({ code: ERROR_CODE_TIMEOUT })
  },
}
