const FIELD_MARGIN_PX = 16
const PROBE_STEP_PX = 4
const CARET_LINE_HEIGHT_PX = 44

interface ReactFiber {
  return: ReactFiber | null
  memoizedProps: { bottomOffset?: number } | null
}

/** Reads the `bottomOffset` prop of the enclosing `KeyboardAwareScrollView`, which never reaches the DOM. */
function findBottomOffset(field: HTMLElement): number {
  let fiber: ReactFiber | null | undefined = Object.entries(field).find(
    ([key]) => key.startsWith("__reactFiber$")
  )?.[1]
  while (fiber && fiber.memoizedProps?.bottomOffset === undefined) {
    fiber = fiber.return
  }
  return fiber?.memoizedProps?.bottomOffset ?? 0
}

function findScrollView(field: HTMLElement): HTMLElement | null {
  let ancestor = field.parentElement
  while (
    ancestor &&
    !/auto|scroll/.test(getComputedStyle(ancestor).overflowY)
  ) {
    ancestor = ancestor.parentElement
  }
  return ancestor
}

/** Returns the lowest y of `scrollView` that neither the keyboard nor a sticky footer covers. */
function findVisibleBottom(scrollView: HTMLElement): number {
  const { top, bottom, left, width } = scrollView.getBoundingClientRect()
  for (let y = bottom; y > top; y -= PROBE_STEP_PX) {
    if (
      scrollView.contains(document.elementFromPoint(left + width / 2, y - 1))
    ) {
      return y
    }
  }
  return bottom
}

/**
 * Does the part of keyboard avoidance that needs a native scroll view: adds a
 * content inset and scrolls `field` into view. Returns a function that removes the inset.
 */
export function revealField(
  field: HTMLElement,
  keyboardHeight: number
): (() => void) | undefined {
  const scrollView = findScrollView(field)
  if (!scrollView) return undefined

  const { top, bottom } = scrollView.getBoundingClientRect()
  const visibleBottom = findVisibleBottom(scrollView)
  scrollView.style.setProperty(
    "--keyboard-inset",
    `${bottom - visibleBottom}px`
  )
  scrollView.toggleAttribute("data-keyboard-inset", true)

  const fieldBounds = field.getBoundingClientRect()
  const caretBottom = fieldBounds.top + CARET_LINE_HEIGHT_PX
  const coveredHeight = Math.max(
    fieldBounds.bottom + FIELD_MARGIN_PX - visibleBottom,
    caretBottom + findBottomOffset(field) - (innerHeight - keyboardHeight)
  )
  scrollView.scrollTop += Math.max(
    0,
    Math.min(coveredHeight, fieldBounds.top - top)
  )

  return () => scrollView.toggleAttribute("data-keyboard-inset", false)
}
