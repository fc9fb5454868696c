import { AxiosError, getAdapter, type AxiosInstance } from "axios"
import type { ChatSocket } from "services/ports/ChatSocket"
import type { Connectivity } from "services/ports/Connectivity"
import type { Device } from "../device/device"
import { createObservable } from "../device/observable"

const CLOSE_CODE_ABNORMAL = 1006

export interface Network extends Connectivity {
  isOnline(): boolean
  /** Rejects when the phone is offline before `exchange` starts, or when its reply arrives. */
  runExchange<Reply>(exchange: () => Promise<Reply>): Promise<Reply>
}

/** The phone is online while both its own switch and the browser are. */
export function createNetwork({ isNetworkEnabled }: Device): Network {
  const isOnline = createObservable(true)

  function updateState() {
    isOnline.set(isNetworkEnabled.get() && navigator.onLine)
  }

  function assertOnline() {
    if (!isOnline.get()) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK)
    }
  }

  updateState()
  isNetworkEnabled.subscribe(updateState)
  addEventListener("online", updateState)
  addEventListener("offline", updateState)

  return {
    isOnline: isOnline.get,
    subscribe(listener) {
      listener(isOnline.get())
      return isOnline.subscribe(() => listener(isOnline.get()))
    },
    async runExchange(exchange) {
      assertOnline()
      return exchange().finally(assertOnline)
    },
  }
}

export function bindHttpToNetwork(http: AxiosInstance, network: Network) {
  const sendRequest = getAdapter(http.defaults.adapter)
  http.defaults.adapter = (config) =>
    network.runExchange(() => sendRequest(config))
}

export function bindSocketToNetwork(
  socket: ChatSocket,
  network: Network
): ChatSocket {
  return {
    connect(accessToken, listener) {
      if (!network.isOnline()) {
        const timer = setTimeout(() => listener.onClose(CLOSE_CODE_ABNORMAL))
        return { send() {}, close: () => clearTimeout(timer) }
      }

      const connection = socket.connect(accessToken, {
        onFrame: (frame) => listener.onFrame(frame),
        onClose(closeCode) {
          unsubscribe()
          listener.onClose(closeCode)
        },
      })
      const unsubscribe = network.subscribe((isOnline) => {
        if (isOnline) return
        closeConnection()
        listener.onClose(CLOSE_CODE_ABNORMAL)
      })

      function closeConnection() {
        unsubscribe()
        connection.close()
      }

      return { send: (frame) => connection.send(frame), close: closeConnection }
    },
  }
}
