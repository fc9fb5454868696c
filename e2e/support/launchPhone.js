import { getStorageKey } from "../../dev/browser/device/storageKey"
import { Phone } from "./Phone"

const PHONE_ID = "test"

export const PHONE_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
}

const GRANTED_PERMISSIONS = {
  calendar: "granted",
  camera: "granted",
  photoLibrary: "granted",
  location: "granted",
}

function presetDevice(page, values) {
  const entries = Object.entries(values).map(([name, value]) => [
    getStorageKey(PHONE_ID, name),
    JSON.stringify(value),
  ])
  return page.addInitScript((presets) => {
    for (const [key, json] of presets) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, json)
    }
  }, entries)
}

export async function launchPhone(
  openPage,
  {
    tokens = null,
    size = "regular",
    colorScheme = "light",
    locale = "en-GB",
    timeZone = "Europe/Rome",
    permissions = {},
    hasKeyboard = false,
    textScale = 1,
    pixelRatio = 1,
    reducedMotion = "reduce",
  }
) {
  const page = await openPage({
    viewport: PHONE_SIZES[size],
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    colorScheme,
    locale,
    timezoneId: timeZone,
    reducedMotion,
  })
  await presetDevice(page, {
    tokens,
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
    isKeyboardEnabled: hasKeyboard,
    fontScale: textScale,
  })
  await page.goto(`/?phone=${PHONE_ID}&framed`)

  const phone = new Phone(page)
  await phone.waitForLaunch()
  return phone
}
