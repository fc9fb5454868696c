import { permissions } from "../../../adapters/permissions"
import { PERMISSIONS } from "../fakes/permissions"
import { isIos, phone } from "../fakes/phone"

const { ANDROID, IOS } = PERMISSIONS

describe.each(["calendar", "camera", "location"])("%s", (name) => {
  test("is undetermined before the first request", async () => {
    expect(await permissions.checkPermission(name)).toBe("undetermined")
  })

  test("is granted after the user accepts the prompt", async () => {
    await permissions.requestPermission(name)

    expect(await permissions.checkPermission(name)).toBe("granted")
  })

  test("is denied when the user refuses the prompt", async () => {
    phone.promptAnswer = "blocked"

    expect(await permissions.requestPermission(name)).toBe("denied")
  })
})

if (isIos) {
  test("a check reports a blocked permission as denied", async () => {
    phone.permissionStatuses.set(IOS.CAMERA, "blocked")

    expect(await permissions.checkPermission("camera")).toBe("denied")
  })

  test("limited access to the photo library counts as granted", async () => {
    phone.promptAnswer = "limited"

    expect(await permissions.requestPermission("photoLibrary")).toBe("granted")
  })
} else {
  test("a check reports a blocked permission as undetermined", async () => {
    phone.permissionStatuses.set(ANDROID.CAMERA, "blocked")

    expect(await permissions.checkPermission("camera")).toBe("undetermined")
  })

  test("the approximate location counts as granted", async () => {
    phone.permissionStatuses.set(ANDROID.ACCESS_FINE_LOCATION, "blocked")

    expect(await permissions.requestPermission("location")).toBe("granted")
  })

  test("read-only access to the calendar counts as denied", async () => {
    phone.permissionStatuses.set(ANDROID.WRITE_CALENDAR, "blocked")

    expect(await permissions.requestPermission("calendar")).toBe("denied")
  })

  test.each([
    [29, [ANDROID.WRITE_EXTERNAL_STORAGE]],
    [30, []],
  ])(
    "the photo library on API level %i prompts for %j",
    async (apiLevel, expectedPrompts) => {
      phone.androidApiLevel = apiLevel

      expect(await permissions.requestPermission("photoLibrary")).toBe(
        "granted"
      )
      expect(phone.promptedPermissions).toEqual(expectedPrompts)
    }
  )
}
