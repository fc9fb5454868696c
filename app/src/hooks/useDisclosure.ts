import { useMemo, useState } from "react"

/** The open state of a sheet or dialog. As its `key`, `openCount` resets it on each opening. */
export function useDisclosure() {
  const [state, setState] = useState({ isOpen: false, openCount: 0 })
  const actions = useMemo(
    () => ({
      open: () =>
        setState(({ openCount }) => ({
          isOpen: true,
          openCount: openCount + 1,
        })),
      close: () => setState(({ openCount }) => ({ isOpen: false, openCount })),
    }),
    []
  )
  return { ...state, ...actions }
}
