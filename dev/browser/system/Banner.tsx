import { useEffect } from "react"
import { useObservable } from "../device/observable"
import type { SystemUi } from "./systemUi"

export function Banner({ banner }: Pick<SystemUi, "banner">) {
  const content = useObservable(banner)

  useEffect(() => {
    if (!content?.durationMs) return
    const timer = setTimeout(() => banner.set(null), content.durationMs)
    return () => clearTimeout(timer)
  }, [banner, content])

  if (!content) return null
  return (
    <aside
      className="system-banner"
      aria-label={content.app}
      aria-live="polite"
    >
      <p>
        <strong>{content.app}</strong> {content.text}
      </p>
      <button aria-label="Swipe away" onClick={() => banner.set(null)}>
        ×
      </button>
    </aside>
  )
}
