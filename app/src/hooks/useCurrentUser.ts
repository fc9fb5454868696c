import type { User } from "@fusewell/contract"
import { useState } from "react"
import { useUser } from "./useUser"

/** For signed-in screens. It keeps the last user while the screen leaves after a sign-out. */
export function useCurrentUser(): User {
  const user = useUser()
  const [lastUser, setLastUser] = useState(user)
  if (user && user !== lastUser) setLastUser(user)

  const currentUser = user ?? lastUser
  if (!currentUser) throw new Error("useCurrentUser needs a signed-in user")
  return currentUser
}
