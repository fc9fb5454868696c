import { createRoot } from "react-dom/client"
// NativeWind reads its settings from this stylesheet as it loads, and throws if it arrives later.
import "../../app/global.css"

const container = document.getElementById("root")
if (!container) throw new Error("index.html has no #root element")

const root = createRoot(container)
const query = new URLSearchParams(location.search)
const phoneId = query.get("phone")
const wideWindow = matchMedia("(min-width: 900px)")

if (phoneId === null) {
  wideWindow.addEventListener("change", () => location.reload())
}

if (phoneId === null && wideWindow.matches) {
  const { renderWorkbench } = await import("./renderWorkbench")
  renderWorkbench(root)
} else {
  const { renderPhone } = await import("./renderPhone")
  renderPhone(root, {
    phoneId: phoneId ?? "customer",
    isFramed: query.has("framed"),
    hasStartFailure: query.has("start-failure"),
  })
}
