import { useAppSelector } from "./useAppStore"

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline)
}
