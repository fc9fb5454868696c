import { isIos } from "./phone"

export function getModel() {
  return isIos ? "iPhone 16" : "Pixel 9"
}

export function getVersion() {
  return "1.0.0"
}
