import type { User } from "@fusewell/contract"
import { useAppSelector } from "./useAppStore"

export function useUser(): User | null {
  return useAppSelector((state) => state.session.user)
}
