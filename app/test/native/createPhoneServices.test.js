import { createPhoneServices } from "../../entry/createPhoneServices"
import { phone, reinstallApp } from "./fakes/phone"

const TOKENS = { accessToken: "access", refreshToken: "refresh" }

function createServices() {
  return createPhoneServices("https://fusewell.test/api/")
}

async function createSignedInServices() {
  const services = await createServices()
  await services.keychain.writeTokens(TOKENS)
  return services
}

describe("keychain", () => {
  test("keeps the tokens across a restart", async () => {
    await createSignedInServices()

    const { keychain } = await createServices()

    expect(await keychain.readTokens()).toEqual(TOKENS)
  })

  test("keeps the tokens across a restart when the storage was emptied", async () => {
    const { storage } = await createSignedInServices()
    storage.listKeys().forEach((key) => storage.removeItem(key))

    const { keychain } = await createServices()

    expect(await keychain.readTokens()).toEqual(TOKENS)
  })

  test("has no tokens after clearTokens", async () => {
    const { keychain } = await createSignedInServices()

    await keychain.clearTokens()

    expect(await keychain.readTokens()).toBeNull()
  })

  test("has no tokens after a reinstall", async () => {
    await createSignedInServices()
    reinstallApp()

    const { keychain } = await createServices()

    expect(await keychain.readTokens()).toBeNull()
  })

  test.each(["tokens", "storageKey"])(
    "binds %s to this device",
    async (service) => {
      await createSignedInServices()

      expect(phone.keychainEntries.get(service).options.accessible).toBe(
        "AccessibleAfterFirstUnlockThisDeviceOnly"
      )
    }
  )
})

describe("storage", () => {
  test("keeps a value across a sign-out and a restart", async () => {
    const previous = await createSignedInServices()
    previous.storage.setItem("draft", "No hot water")
    await previous.keychain.clearTokens()

    const { storage } = await createServices()

    expect(storage.getItem("draft")).toBe("No hot water")
  })

  test("reads a removed value as null", async () => {
    const { storage } = await createServices()
    storage.setItem("draft", "No hot water")

    storage.removeItem("draft")

    expect(storage.getItem("draft")).toBeNull()
  })

  test("is encrypted with a 32-byte key from the keychain", async () => {
    await createServices()

    const { password } = phone.keychainEntries.get("storageKey")
    expect(password).toHaveLength(32)
    expect(phone.mmkvStores.get("storage")).toMatchObject({
      encryptionKey: password,
      encryptionType: "AES-256",
    })
  })

  test("is inside a directory that backups exclude", async () => {
    await createServices()

    const [excludedDirectory] = [...phone.directories].find(
      ([, options]) => options.NSURLIsExcludedFromBackupKey
    )
    expect(phone.mmkvStores.get("storage").path).toContain(
      `${excludedDirectory}/`
    )
  })

  test("starts empty when its key is lost", async () => {
    const previous = await createServices()
    previous.storage.setItem("draft", "No hot water")
    phone.keychainEntries.clear()

    const { storage } = await createServices()

    expect(storage.listKeys()).toEqual([])
  })

  test("loses nothing to a start with a locked keychain", async () => {
    const previous = await createServices()
    previous.storage.setItem("draft", "No hot water")
    phone.isKeychainLocked = true
    await expect(createServices()).rejects.toThrow("not allowed")
    phone.isKeychainLocked = false

    const { storage } = await createServices()

    expect(storage.getItem("draft")).toBe("No hot water")
  })
})

test("probes reachability on the firm's server", async () => {
  await createServices()

  expect(phone.reachabilityUrl).toBe("https://fusewell.test/api/health")
})

test("reports the locales in the user's order", async () => {
  phone.localeTags = ["it-CH", "en-US"]

  const { device } = await createServices()

  expect(device.localeTags).toEqual(["it-CH", "en-US"])
})
