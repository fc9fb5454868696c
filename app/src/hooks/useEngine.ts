import { createContext, use } from "react"
import type { Engine } from "services/engine/createEngine"

export const RunningEngineContext = createContext<Engine | null>(null)

export function useEngine(): Engine {
  const engine = use(RunningEngineContext)
  if (!engine) throw new Error("useEngine must be called inside EngineProvider")
  return engine
}
