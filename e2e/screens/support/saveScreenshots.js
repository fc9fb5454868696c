import path from "node:path"

export const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  "../../out/screens"
)

const MAX_PAGE_COUNT = 3

/** Runs in the page. Returns the scroll container under the centre of the viewport, or the root. */
function findScrollContainer() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
  while (
    element.parentElement &&
    getComputedStyle(element).overflowY !== "auto"
  ) {
    element = element.parentElement
  }
  return element
}

/** Runs in the page. Returns the scroll offset of each viewport from the current one on. */
function listPageOffsets({ scrollTop, scrollHeight, clientHeight }) {
  const MIN_REMAINING_HEIGHT = 40
  const maxOffset = scrollHeight - clientHeight
  const offsets = [scrollTop]
  while (maxOffset - offsets.at(-1) > MIN_REMAINING_HEIGHT) {
    offsets.push(Math.min(offsets.at(-1) + clientHeight, maxOffset))
  }
  return offsets
}

/** Writes `<baseName>.png`, then `<baseName>.2.png` and so on for a scrollable screen. */
export async function saveScreenshots(app, baseName, { isScrollable }) {
  function savePage(suffix) {
    return app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, baseName + suffix),
    })
  }

  await savePage(".png")
  if (!isScrollable) return

  const container = await app.page.evaluateHandle(findScrollContainer)
  async function scrollContainer(top) {
    await container.evaluate(
      (element, offset) => (element.scrollTop = offset),
      top
    )
    await app.waitForIdle()
  }

  const [initialOffset, ...offsets] = await container.evaluate(listPageOffsets)
  for (const [index, offset] of offsets
    .slice(0, MAX_PAGE_COUNT - 1)
    .entries()) {
    await scrollContainer(offset)
    await savePage(`.${index + 2}.png`)
  }
  await scrollContainer(initialOffset)
}
