// Chromium itself logs each error status and failed connection, which the app handles.
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/

function collectErrors(page, errors) {
  page.on("pageerror", (error) => errors.push(error.stack || error.message))
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text())
    }
  })
}

/** Runs in the page. Unlike `page.clock`, it leaves timers and animation frames native. */
function shiftDate(offsetMs) {
  const getSystemTime = Date.now
  Date.now = () => getSystemTime() + offsetMs
  globalThis.Date = new Proxy(Date, {
    construct: (target, parameters, subclass) =>
      Reflect.construct(
        target,
        parameters.length > 0 ? parameters : [target.now()],
        subclass
      ),
  })
}

/** Creates a page whose date follows `clock`, and appends its errors to `errors`. */
export async function createPage(context, clock, errors) {
  const page = await context.newPage()
  collectErrors(page, errors)
  await page.addInitScript(shiftDate, clock.now() - Date.now())
  return page
}

/** Moves `clock` and the date of `page` forward. A reload undoes the page's change. */
export function advanceTime(clock, page, milliseconds) {
  clock.advanceTime(milliseconds)
  return page.evaluate(shiftDate, milliseconds)
}
