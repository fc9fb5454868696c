import { randomUUID } from "node:crypto"
import axios, { AxiosError } from "axios"
import { createStandInAuthBackend } from "../../standIns/authBackend"
import { createStandInChatSocket } from "../../standIns/chatSocket"
import { HeadlessPhone } from "./HeadlessPhone"
import { createMemoryDevice } from "./memoryDevice"

export const SOCKET_DELAY_MS = 5

function createUser(fullName, phone) {
  return {
    id: randomUUID(),
    phone,
    fullName,
    email: null,
    isEmailConfirmed: false,
    role: "customer",
    isOwner: false,
    isNew: false,
    pushEnabled: true,
    language: "en",
    createdAt: "2027-03-01T07:00:00.000Z",
  }
}

export const ANNA = createUser("Anna Ferri", "+393331234567")
export const PAOLO = createUser("Paolo Conti", "+393337654321")

/** Checks the bearer token and answers `GET /me`. Every other route is unavailable. */
function createProfileAdapter(authBackend, connectivity) {
  return async (config) => {
    if (!connectivity.isOnline) throw new AxiosError("Network Error")
    const accessToken = config.headers.Authorization?.split(" ")[1]
    const user = authBackend.findUser(accessToken)
    if (user && config.url === "/me") return { status: 200, data: user, config }

    const response = user
      ? { status: 503, data: { code: "service_unavailable", message: "" } }
      : { status: 401, data: { code: "unauthenticated", message: "" } }
    throw new AxiosError("Refused", undefined, config, undefined, response)
  }
}

/** Launches the engine on the stand-in auth backend and socket, with no server. */
export async function launchStandInPhone({
  tokens = null,
  isOnline = true,
  ...deviceOptions
} = {}) {
  const authBackend = createStandInAuthBackend([ANNA, PAOLO])
  const device = createMemoryDevice(deviceOptions)
  const adapter = createProfileAdapter(authBackend, device.connectivity)
  const phone = new HeadlessPhone({
    ...device,
    authBackend,
    chatSocket: createStandInChatSocket(SOCKET_DELAY_MS),
    http: axios.create({ adapter }),
  })
  device.keychain.tokens = tokens
  phone.setOnline(isOnline)
  await phone.launchApp()
  return phone
}

export async function signInWithCode({ engine, services }, { phone }) {
  await engine.session.requestCode({ phone })
  const code = services.authBackend.readCode(phone)
  await engine.session.verifyCode({ phone, code })
}

export async function launchSignedInPhone(user = ANNA) {
  const phone = await launchStandInPhone()
  await signInWithCode(phone, user)
  return phone
}
