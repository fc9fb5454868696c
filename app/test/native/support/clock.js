const SystemDate = Date

/** Makes `Date` run on from `timeMs`. Jest's fake timers would also stop the network's timeouts. */
export function setPhoneTime(timeMs) {
  const offsetMs = timeMs - SystemDate.now()

  function getNowMs() {
    return SystemDate.now() + offsetMs
  }

  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args) =>
      new target(...(args.length > 0 ? args : [getNowMs()])),
    get: (target, name) => (name === "now" ? getNowMs : target[name]),
  })
}

/**
 * Lets the worker exit with timers pending. RTK Query's 500 ms subscription batch and
 * redux-persist's write throttle outlive the app, and neither can be cancelled.
 */
export function unrefTimers() {
  for (const name of ["setTimeout", "setInterval"]) {
    const startTimer = globalThis[name]
    globalThis[name] = (...args) => startTimer(...args).unref()
  }
}
