/** Runs in the page. Returns one message for each fault of the visible screen. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44
  const TOLERANCE = 1
  const CONTROL_SELECTOR =
    "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]"

  function getName(element) {
    return (element.ariaLabel ?? element.textContent).trim()
  }

  function hasOwnText(element) {
    return [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== ""
    )
  }

  function isInHorizontalScroller({ parentElement }) {
    if (!parentElement) return false
    return (
      getComputedStyle(parentElement).overflowX === "auto" ||
      isInHorizontalScroller(parentElement)
    )
  }

  function isUnnamed(element) {
    return element.matches(CONTROL_SELECTOR) && getName(element) === ""
  }

  function isTargetTooSmall(element) {
    if (!element.matches(CONTROL_SELECTOR)) return false
    const { width, height } = element.getBoundingClientRect()
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE
  }

  function hasOtherFont(element) {
    return (
      (hasOwnText(element) || element.matches("input, textarea")) &&
      !getComputedStyle(element).fontFamily.startsWith("Montserrat-")
    )
  }

  function isOutsideViewport(element) {
    const { left, right } = element.getBoundingClientRect()
    return (
      hasOwnText(element) &&
      (left < -TOLERANCE || right > innerWidth + TOLERANCE) &&
      !isInHorizontalScroller(element) &&
      !element.closest("[aria-hidden=true]")
    )
  }

  function isWiderThanParent(element) {
    const { width } = element.getBoundingClientRect()
    return (
      hasOwnText(element) &&
      width > element.parentElement.getBoundingClientRect().width + TOLERANCE
    )
  }

  const checks = Object.entries({
    "has no accessible name": isUnnamed,
    [`is smaller than ${MIN_TARGET_SIZE} points`]: isTargetTooSmall,
    "is not set in Montserrat": hasOtherFont,
    "overflows the viewport": isOutsideViewport,
    "overflows its parent": isWiderThanParent,
  })

  return [...document.body.querySelectorAll("*")]
    .filter(
      (element) => hasOwnText(element) || element.matches(CONTROL_SELECTOR)
    )
    .filter(
      (element) => element.checkVisibility() && !element.closest(".system-ui")
    )
    .flatMap((element) =>
      checks
        .filter(([, hasFault]) => hasFault(element))
        .map(
          ([fault]) => `<${element.localName}> "${getName(element)}" ${fault}`
        )
    )
}
