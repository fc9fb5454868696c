import { createRequest, uploadPhoto } from "../server/test/support/requests"
import { expect, test as baseTest } from "./support/fixtures"
import { openRequest } from "./support/office"

const SCREEN_WIDTH = 390
const CENTER = { x: 195, y: 422 }
const MOVE_COUNT = 10

const test = baseTest.extend({
  /** The viewer, opened on the second of three photos. */
  async viewer({ customer, openPhone }, use) {
    const photos = await Promise.all([1, 2, 3].map(() => uploadPhoto(customer)))
    const request = await createRequest(customer, {
      photoIds: photos.map(({ id }) => id),
    })
    const phone = await openPhone({ user: customer })
    await openRequest(phone.page, request)
    await phone.page.getByRole("button", { name: "Open photo 2 of 3" }).click()
    await expect(getPhoto(phone.page, 2)).toBeVisible()
    await use(phone.page)
  },
})

function getPhoto(page, position) {
  return page.getByRole("img", { name: `Photo ${position} of 3` })
}

async function readScale(page) {
  const { width } = await getPhoto(page, 2).boundingBox()
  return width / SCREEN_WIDTH
}

/** Moves one finger horizontally for each `[startX, endX]` of `paths`. */
async function moveFingers(page, paths) {
  const session = await page.context().newCDPSession(page)
  for (let index = 0; index <= MOVE_COUNT; index++) {
    await session.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * index) / MOVE_COUNT,
        y: CENTER.y,
      })),
    })
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  })
}

test("a swipe shows the next photo", async ({ viewer }) => {
  await moveFingers(viewer, [[320, 60]])

  await expect(getPhoto(viewer, 3)).toBeVisible()
})

test("a button shows the previous photo", async ({ viewer }) => {
  await viewer.getByRole("button", { name: "Previous photo" }).click()

  await expect(getPhoto(viewer, 1)).toBeVisible()
})

test("a pinch zooms in", async ({ viewer }) => {
  await moveFingers(viewer, [
    [160, 40],
    [230, 350],
  ])

  await expect.poll(() => readScale(viewer)).toBeGreaterThan(1.5)
})

test("a double tap zooms in", async ({ viewer }) => {
  await viewer.mouse.dblclick(CENTER.x, CENTER.y)

  await expect.poll(() => readScale(viewer)).toBe(2.5)
})

test("a drag pans a zoomed photo up to its edge", async ({ viewer }) => {
  await viewer.getByRole("button", { name: "Zoom in" }).click()
  await expect.poll(() => readScale(viewer)).toBe(2.5)

  await moveFingers(viewer, [[5, 385]])

  await expect
    .poll(() => getPhoto(viewer, 2).boundingBox())
    .toMatchObject({ x: 0 })
})

test("Close returns to the request", async ({ viewer }) => {
  await viewer.getByRole("button", { name: "Close" }).click()

  await expect(
    viewer.getByRole("heading", { name: /^Request #/ })
  ).toBeVisible()
})
