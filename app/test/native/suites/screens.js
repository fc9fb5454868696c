import { navigationRef } from "navigation/navigationRef"
import {
  dismissOverlay,
  openScreen,
  pressButton,
  waitForOverlay,
  waitForText,
  waitUntilLoaded,
} from "../support/actions"
import { launchAppAs } from "../support/launchApp"
import { findRenderFaults } from "../support/renderFaults"
import { fetchRequest } from "../support/server"
import { ROLES } from "./screenCases"

async function fetchRouteParams(title) {
  const { id, threadId, photos, appointments } = await fetchRequest(title)
  return {
    requestId: id,
    threadId,
    appointmentId: appointments[0]?.id,
    staffId: appointments[0]?.technicianId,
    photoIds: photos.map((photo) => photo.id),
    initialIndex: 0,
  }
}

/** Every name in the stack, with the tabs in place of their navigator. */
function listScreenNames() {
  const { routeNames, routes } = navigationRef.getRootState()
  return routeNames.flatMap((name) =>
    name === "Tabs" ? routes[0].state.routeNames : name
  )
}

describe.each(ROLES)("the screens of $role", ({ user: defaultUser, cases }) => {
  test("all have a case", async () => {
    await launchAppAs(defaultUser)

    expect(new Set(cases.map(({ name }) => name))).toEqual(
      new Set(listScreenNames())
    )
  })

  test.each(cases)(
    "$name shows $text",
    async ({
      name,
      user = defaultUser,
      request,
      params,
      text,
      overlays = [],
    }) => {
      await launchAppAs(user)

      openScreen(name, request ? await fetchRouteParams(request) : params)

      await waitForText(text)
      await waitUntilLoaded()
      expect(navigationRef.getCurrentRoute().name).toBe(name)
      expect(findRenderFaults()).toEqual([])

      for (const buttonNames of overlays) {
        for (const buttonName of buttonNames) await pressButton(buttonName)
        await waitForOverlay()
        expect(findRenderFaults()).toEqual([])
        await dismissOverlay()
      }
    }
  )
})
