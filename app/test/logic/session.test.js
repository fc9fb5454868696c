import { randomUUID } from "node:crypto"
import { accountApi } from "services/api/accountApi"
import { ApiError } from "services/api/ApiError"
import { selectLanguage } from "store/selectors"
import { describe, expect, test, vi } from "vitest"
import * as z from "zod"
import { waitUntil } from "../../../dev/test/support/HeadlessPhone"
import {
  ANNA,
  launchSignedInPhone,
  launchStandInPhone,
  PAOLO,
  signInWithCode,
} from "../../../dev/test/support/standInPhone"

const TYPED_TEXT = "The boiler leaks"
const TIMEOUT_ERROR = new ApiError({
  code: "network_error",
  message: "Timeout",
})

function updateProfile(phone) {
  return phone.dispatch(accountApi.endpoints.updateMe.initiate({ body: {} }))
}

/** Leaves a draft, a photo and an unacknowledged message on the phone. */
async function launchPhoneWithUnsentWork() {
  const phone = await launchSignedInPhone()
  phone.services.chatSocket.isSilent = true
  const photo = await phone.pickPhoto(Buffer.from("jpeg"))
  phone.engine.drafts.saveDraft("form", { text: TYPED_TEXT, photo })
  phone.sendMessage(randomUUID(), TYPED_TEXT)
  return phone
}

async function refuseSession(phone, code) {
  phone.services.authBackend.endSessions(code)
  await updateProfile(phone)
  await waitUntil(() => phone.services.keychain.tokens === null)
}

function expectNoUnsentWork(phone) {
  expect(phone.dumpStorage()).not.toContain(TYPED_TEXT)
  expect(phone.dumpStorage()).not.toContain(ANNA.fullName)
  expect(phone.outboxItems).toEqual([])
  expect(phone.services.files.contents.size).toBe(0)
}

describe("sign-in", () => {
  test("stores the tokens in the keychain only", async () => {
    const phone = await launchSignedInPhone()

    const storeAndStorage = JSON.stringify(phone.state) + phone.dumpStorage()
    const { accessToken, refreshToken } = phone.services.keychain.tokens
    expect(storeAndStorage).not.toContain(accessToken)
    expect(storeAndStorage).not.toContain(refreshToken)
  })

  test("survives a cold start with no network", async () => {
    const phone = await launchSignedInPhone()
    phone.setOnline(false)

    await phone.launchApp()

    expect(phone.user).toEqual(ANNA)
  })

  test("reports the lock and its duration at the fifth wrong code", async () => {
    const { session } = (await launchStandInPhone()).engine
    const errors = []

    for (let attempt = 0; attempt < 5; attempt++) {
      await session
        .verifyCode({ phone: ANNA.phone, code: "000000" })
        .catch((error) => errors.push(error))
    }

    expect(errors.at(-2).code).toBe("wrong_code")
    expect(errors.at(-1)).toMatchObject({
      code: "sign_in_locked",
      retryAfter: 900,
    })
  })
})

describe("token refresh", () => {
  test("parallel 401s share one refresh and all succeed", async () => {
    const phone = await launchSignedInPhone()
    const { authBackend } = phone.services
    const refreshSession = vi.spyOn(authBackend, "refreshSession")
    authBackend.expireAccessTokens()

    const results = await Promise.all([1, 2, 3].map(() => updateProfile(phone)))

    expect(results).toEqual([{ data: ANNA }, { data: ANNA }, { data: ANNA }])
    expect(refreshSession).toHaveBeenCalledTimes(1)
  })

  test("writes the rotated tokens to the keychain", async () => {
    const phone = await launchSignedInPhone()
    const { authBackend, keychain } = phone.services
    authBackend.expireAccessTokens()

    await updateProfile(phone)

    expect(authBackend.findUser(keychain.tokens.accessToken)).toEqual(ANNA)
  })

  test("a timeout does not sign out", async () => {
    const phone = await launchSignedInPhone()
    const { authBackend } = phone.services
    vi.spyOn(authBackend, "refreshSession").mockRejectedValue(TIMEOUT_ERROR)
    authBackend.expireAccessTokens()

    const { error } = await updateProfile(phone)

    expect(error.code).toBe("network_error")
    expect(phone.user).toEqual(ANNA)
  })

  test("a refresh whose reply was lost is repeated", async () => {
    const phone = await launchSignedInPhone()
    await phone.waitForIdle()
    const { authBackend } = phone.services
    const { refreshSession } = authBackend
    vi.spyOn(authBackend, "refreshSession").mockImplementationOnce(
      async (refreshToken) => {
        await refreshSession(refreshToken)
        throw TIMEOUT_ERROR
      }
    )
    authBackend.expireAccessTokens()
    await updateProfile(phone)

    expect(await updateProfile(phone)).toEqual({ data: ANNA })
  })
})

describe("an expired session", () => {
  test("returns to sign-in and says why", async () => {
    const phone = await launchSignedInPhone()

    await refuseSession(phone, "session_expired")

    expect(phone.state.session).toMatchObject({
      user: null,
      signOutReason: "expired",
    })
  })

  test("keeps the draft, its photo and the queue for the same user", async () => {
    const phone = await launchPhoneWithUnsentWork()
    await refuseSession(phone, "session_expired")
    await phone.launchApp()

    await signInWithCode(phone, ANNA)

    const draft = phone.engine.drafts.readDraft("form", z.any())
    expect(draft.text).toBe(TYPED_TEXT)
    expect(
      await phone.engine.attachments.getPhotoUri(draft.photo.id)
    ).not.toBeNull()
    expect(phone.outboxItems).toMatchObject([{ text: TYPED_TEXT }])
  })

  test("leaves nothing for another account", async () => {
    const phone = await launchPhoneWithUnsentWork()
    await refuseSession(phone, "session_expired")

    await signInWithCode(phone, PAOLO)

    expectNoUnsentWork(phone)
  })
})

test.each([
  ["session_revoked", "revoked"],
  ["account_deleted", "deleted"],
])("a refresh refused with %s wipes the phone", async (code, reason) => {
  const phone = await launchPhoneWithUnsentWork()

  await refuseSession(phone, code)

  expect(phone.state.session.signOutReason).toBe(reason)
  expectNoUnsentWork(phone)
})

describe("sign-out", () => {
  test("wipes the phone with no network", async () => {
    const phone = await launchPhoneWithUnsentWork()
    const { authBackend } = phone.services
    vi.spyOn(authBackend, "signOut").mockRejectedValue(TIMEOUT_ERROR)

    await phone.engine.session.signOut()
    await phone.launchApp()

    expect(phone.user).toBeNull()
    expectNoUnsentWork(phone)
  })

  test("revokes the session once the network is back", async () => {
    const phone = await launchSignedInPhone()
    const { authBackend, keychain } = phone.services
    const { accessToken } = keychain.tokens
    const signOut = vi.spyOn(authBackend, "signOut")
    signOut.mockRejectedValue(TIMEOUT_ERROR)
    await phone.engine.session.signOut()
    await phone.launchApp()

    signOut.mockRestore()
    phone.setOnline(true)

    await waitUntil(() => keychain.tokens === null)
    expect(authBackend.findUser(accessToken)).toBeUndefined()
  })

  test("a wipe that failed is completed at the next launch", async () => {
    const phone = await launchPhoneWithUnsentWork()
    const { files } = phone.services
    const removeAllFiles = vi.spyOn(files, "removeAllFiles")
    removeAllFiles.mockRejectedValue(new Error("EIO"))
    await phone.engine.session.signOut()

    removeAllFiles.mockRestore()
    await phone.launchApp()

    expect(files.contents.size).toBe(0)
  })

  test("a screen that saves its draft afterwards stores nothing", async () => {
    const phone = await launchSignedInPhone()
    await phone.engine.session.signOut()

    phone.engine.drafts.saveDraft("form", { text: TYPED_TEXT })

    expect(phone.services.storage.listKeys()).toEqual(["persist:session"])
  })
})

describe("language", () => {
  function getLanguage({ state, services }) {
    return selectLanguage(state, services.device)
  }

  test("follows the device by default", async () => {
    const phone = await launchStandInPhone({ localeTags: ["de-CH", "it-CH"] })

    expect(getLanguage(phone)).toBe("it")
  })

  test("a choice survives a cold start", async () => {
    const phone = await launchStandInPhone()
    phone.engine.language.chooseLanguage("it")

    await phone.launchApp()

    expect(getLanguage(phone)).toBe("it")
  })
})
