import { phone } from "./phone"

export default {
  configure({ reachabilityUrl }) {
    phone.reachabilityUrl = reachabilityUrl
    phone.networkListeners.clear()
  },

  addEventListener(listener) {
    phone.networkListeners.add(listener)
    listener(phone.network)
    return () => phone.networkListeners.delete(listener)
  },
}
