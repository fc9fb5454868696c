import { useSyncExternalStore } from "react"
import { Panel } from "./Panel"
import { PhoneFrame } from "./PhoneFrame"
import type { WorkbenchPhone } from "./workbenchPhone"
import "./workbench.css"

const PANEL_WIDTH = 380
/** Two framed phones with their captions and margins, at full size. */
const STAGE = { width: 920, height: 930 }

function subscribeToResize(listener: () => void) {
  addEventListener("resize", listener)
  return () => removeEventListener("resize", listener)
}

function getStageScale() {
  return Math.min(
    1,
    (innerWidth - PANEL_WIDTH) / STAGE.width,
    innerHeight / STAGE.height
  )
}

export function Workbench({ phones }: { phones: WorkbenchPhone[] }) {
  const scale = useSyncExternalStore(subscribeToResize, getStageScale)

  return (
    <div
      className="workbench"
      style={{ gridTemplateColumns: `1fr ${PANEL_WIDTH}px` }}
    >
      <main>
        <div
          className="stage"
          style={{ ...STAGE, transform: `scale(${scale})` }}
        >
          {phones.map((phone) => (
            <PhoneFrame key={phone.role} phone={phone} />
          ))}
        </div>
      </main>
      <Panel phones={phones} />
    </div>
  )
}
