/** In a browser, React Native's `AppState` follows the document's visibility. */
export function setAppState(state: "active" | "background") {
  if (state === "background") {
    Object.defineProperty(document, "visibilityState", {
      value: "hidden",
      configurable: true,
    })
  } else {
    Reflect.deleteProperty(document, "visibilityState")
  }
  document.dispatchEvent(new Event("visibilitychange"))
}
