import { useObservable } from "../device/observable"
import type { WorkbenchPhone } from "./workbenchPhone"

export function PhoneFrame({ phone }: { phone: WorkbenchPhone }) {
  const isRunning = useObservable(phone.isRunning)

  return (
    <figure className="phone">
      <figcaption>{phone.label}</figcaption>
      <div className="phone-body">
        {isRunning && (
          <iframe
            ref={phone.frameRef}
            title={phone.label}
            src={`/?phone=${phone.role}&framed`}
          />
        )}
      </div>
    </figure>
  )
}
