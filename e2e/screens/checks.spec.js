import { expect, test } from "@playwright/test"
import { findAxeViolations } from "./support/findAxeViolations"
import { findLayoutFaults } from "./support/findLayoutFaults"

const HTML_BY_FAULT = {
  "has no accessible name": `<div role="button" style="height: 44px"></div>`,
  "is smaller than 44 points": `<div role="button" style="height: 43px">Send</div>`,
  "is not set in Montserrat": `<p style="font-family: serif">Send</p>`,
  "overflows the viewport": `<p style="position: relative; left: 50px">Send</p>`,
  "overflows its parent": `<div style="width: 50px"><p style="width: 60px">Send</p></div>`,
}

for (const [fault, html] of Object.entries(HTML_BY_FAULT)) {
  test(`findLayoutFaults reports an element that ${fault}`, async ({
    page,
  }) => {
    await page.setContent(html)

    expect(await page.evaluate(findLayoutFaults)).toContainEqual(
      expect.stringContaining(fault)
    )
  })
}

test("findAxeViolations reports low contrast", async ({ page }) => {
  await page.setContent(
    `<div id="root"><p style="color: silver">Send</p></div>`
  )

  expect(await findAxeViolations(page)).toEqual([
    expect.stringContaining("color-contrast"),
  ])
})
