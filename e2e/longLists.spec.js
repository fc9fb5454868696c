import { pressButton } from "./support/account"
import { openChat, typeAndSend } from "./support/chat"
import { getExactText } from "./support/chatFixtures"
import { test as baseTest, expect } from "./support/fixtures"
import { scrollList, seedChat, seedInbox } from "./support/longLists"
import { getVisibleText } from "./support/office"

/** More than the app holds at once. */
const ROW_COUNT = 650
const STEP_PX = 600
/** A list that loses its position skips a page of 100 rows. */
const MAX_ROWS_PER_STEP = 50

const test = baseTest.extend({
  async chatPage({ server, owner, customer, openPhone }, use) {
    await seedChat(server, customer, owner, ROW_COUNT)
    const { page } = await openPhone({ user: customer })
    await openChat(page, `Line ${ROW_COUNT}`)
    await expect(getVisibleText(page, /^Line 650/)).toBeInViewport()
    await use(page)
  },
})

/** Runs in the page. */
function listShownRowNumbers() {
  return [...document.querySelectorAll("div[dir=auto]")].flatMap((element) => {
    const number = /^(?:Job|Line) (\d+)/.exec(element.textContent)?.[1]
    const { top, bottom } = element.getBoundingClientRect()
    return number && bottom > 0 && top < innerHeight ? Number(number) : []
  })
}

/** Resolves with the largest number of rows that one step passed. */
async function scrollToRow(page, rowNumber, stepPx) {
  let numbers = await page.evaluate(listShownRowNumbers)
  let maxRowCount = 0
  while (!numbers.includes(rowNumber)) {
    await page.evaluate(scrollList, { stepPx, frameCount: 1 })
    const nextNumbers = await page.evaluate(listShownRowNumbers)
    if (nextNumbers.length === 0) continue
    const rowCount = Math.abs(Math.min(...nextNumbers) - Math.min(...numbers))
    maxRowCount = Math.max(maxRowCount, rowCount)
    numbers = nextNumbers
  }
  return maxRowCount
}

test("a long inbox scrolls to its end and back without a jump", async ({
  server,
  owner,
  customer,
  openPhone,
}) => {
  await seedInbox(server, customer, ROW_COUNT)
  const { page } = await openPhone({ user: owner })
  await expect(getExactText(page, "Job 1.")).toBeInViewport()

  expect(await scrollToRow(page, ROW_COUNT, STEP_PX)).toBeLessThan(
    MAX_ROWS_PER_STEP
  )
  expect(await scrollToRow(page, 1, -STEP_PX)).toBeLessThan(MAX_ROWS_PER_STEP)
})

test("a long chat scrolls to its start and back without a jump", async ({
  chatPage: page,
}) => {
  expect(await scrollToRow(page, 1, -STEP_PX)).toBeLessThan(MAX_ROWS_PER_STEP)
  expect(await scrollToRow(page, ROW_COUNT, STEP_PX)).toBeLessThan(
    MAX_ROWS_PER_STEP
  )
})

test("a long chat jumps from its start to the latest message", async ({
  chatPage: page,
}) => {
  await scrollToRow(page, 1, -3 * STEP_PX)

  await pressButton(page, "Jump to latest")

  await expect(getVisibleText(page, /^Line 650/)).toBeInViewport()
})

test("a message sent from the start of a long chat shows", async ({
  chatPage: page,
}) => {
  await scrollToRow(page, 1, -3 * STEP_PX)

  await typeAndSend(page, "Any news?")

  await expect(getExactText(page, "Any news?")).toBeInViewport()
})
