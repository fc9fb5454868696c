import type { Services } from "services/ports/Services"
import { useEngine } from "./useEngine"

export function useServices(): Services {
  return useEngine().services
}
