import { RunningEngineContext } from "hooks/useEngine"
import { useEffect, useState, type ReactNode } from "react"
import { AppState } from "react-native"
import { Provider as StoreProvider } from "react-redux"
import { createEngine, type Engine } from "services/engine/createEngine"
import type { Services } from "services/ports/Services"

interface EngineProviderProps {
  services: Services
  children: ReactNode
}

/** Renders `children` once the stored session and cache are loaded. */
export function EngineProvider({ services, children }: EngineProviderProps) {
  const [engine, setEngine] = useState<Engine>()

  useEffect(() => {
    const newEngine = createEngine(services)
    const startup = newEngine.start().then(() => setEngine(newEngine))
    return () => void startup.then(newEngine.stop)
  }, [services])

  useEffect(() => {
    if (!engine) return
    const subscription = AppState.addEventListener("change", (appState) =>
      engine.setForeground(appState === "active")
    )
    return () => subscription.remove()
  }, [engine])

  if (!engine) return null
  return (
    <StoreProvider store={engine.store}>
      <RunningEngineContext value={engine}>{children}</RunningEngineContext>
    </StoreProvider>
  )
}
