import { API_PATH } from "../../dev/gatewayPaths"

/** Leaves every later HTTP call of the app unanswered, while the phone stays online. */
export function stallRequests(page) {
  return page.route(`**${API_PATH}/**`, () => {})
}

/** Runs in the page, before React loads. React reports each commit to the DevTools hook, in production too. */
function installRenderCounter() {
  const PERFORMED_WORK_FLAG = 1
  globalThis.renderCounts = { total: 0, inLists: 0 }

  function countRenders(fiber, isParentInList) {
    const previous = fiber.alternate
    const isInList = isParentInList || Boolean(fiber.memoizedProps?.renderItem)
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      globalThis.renderCounts.total += 1
      if (isInList) globalThis.renderCounts.inLists += 1
    }
    if (fiber.child === previous?.child) return
    for (let child = fiber.child; child; child = child.sibling) {
      countRenders(child, isInList)
    }
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => countRenders(root.current, false),
  }
}

export async function restartWithRenderCounter(phone) {
  await phone.page.addInitScript(installRenderCounter)
  await phone.restartApp()
}

/**
 * Types `text` into `field`, and resolves with the number of components that rendered, in `total`
 * and `inLists`. Only renders during an input event count, which leaves out those of replies and timers.
 */
export async function countTypingRenders(field, text) {
  await field.focus()
  const counts = await field.page().evaluateHandle(() => {
    const sums = { total: 0, inLists: 0 }
    function addCounts(sign) {
      for (const key in sums) sums[key] += sign * globalThis.renderCounts[key]
    }
    addEventListener("input", () => addCounts(-1), { capture: true })
    addEventListener("input", () => addCounts(1))
    return sums
  })
  await field.pressSequentially(text)
  return counts.jsonValue()
}
