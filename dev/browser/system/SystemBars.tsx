import { useSyncExternalStore } from "react"
import type { Network } from "../standIns/network"

const CLOCK_INTERVAL_MS = 10_000

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS)
  return () => clearInterval(timer)
}

function formatClockTime() {
  return new Date().toLocaleTimeString("en-GB", { timeStyle: "short" })
}

export function SystemBars({ network }: { network: Network }) {
  const time = useSyncExternalStore(subscribeToClock, formatClockTime)
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline)

  return (
    <div aria-hidden>
      <div className="system-status-bar" data-label={time}>
        <svg width="52" height="12" fill="currentColor">
          <path
            d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
            opacity={isOnline ? 1 : 0.25}
          />
          {!isOnline && (
            <path d="M1 0l17 12" stroke="currentColor" strokeWidth="1.5" />
          )}
          <rect
            x="26.5"
            y="0.5"
            width="22"
            height="11"
            rx="3.5"
            fill="none"
            stroke="currentColor"
            opacity="0.5"
          />
          <rect x="28" y="2" width="16" height="8" rx="2" />
          <rect x="50" y="4" width="1.5" height="4" rx="0.75" opacity="0.5" />
        </svg>
      </div>
      <div className="system-home-bar" />
    </div>
  )
}
