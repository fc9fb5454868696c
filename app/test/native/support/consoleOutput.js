import { format } from "node:util"

/** @gorhom/bottom-sheet passes dependency lists, which Reanimated ignores. */
const LIBRARY_WARNING =
  /^\[Reanimated\] Dependencies should only be used on the web/

/** Fails each test that writes to the console. NativeWind reports remounts with `console.log`. */
export function forbidConsoleOutput() {
  const messages = []

  beforeEach(() => {
    for (const method of ["error", "warn", "log"]) {
      jest
        .spyOn(console, method)
        .mockImplementation((...args) => messages.push(format(...args)))
    }
  })
  afterEach(() => {
    const unexpectedMessages = messages
      .splice(0)
      .filter((message) => !LIBRARY_WARNING.test(message))
    expect(unexpectedMessages).toEqual([])
  })
}
