import { useEffect, useState } from "react"

export type TextField = HTMLInputElement | HTMLTextAreaElement

function isTextField(target: EventTarget | null): target is TextField {
  return (
    target instanceof Element &&
    target.matches(":is(input, textarea):read-write")
  )
}

/** On a phone, pressing a control leaves the focus in the text field. */
function preventFocusLoss(event: MouseEvent) {
  const { target } = event
  if (
    target instanceof Element &&
    !isTextField(target) &&
    target.closest("button, a, input, [tabindex='0'], .keyboard")
  ) {
    event.preventDefault()
  }
}

/** Returns the text field that has the focus, or null while `isEnabled` is false. */
export function useFocusedField(isEnabled: boolean): TextField | null {
  const [field, setField] = useState<TextField | null>(null)

  useEffect(() => {
    function trackTarget(target: EventTarget | null) {
      setField(isTextField(target) ? target : null)
    }

    const controller = new AbortController()
    const { signal } = controller
    addEventListener("focusin", (event) => trackTarget(event.target), {
      signal,
    })
    addEventListener("focusout", (event) => trackTarget(event.relatedTarget), {
      signal,
    })
    trackTarget(document.activeElement)
    return () => controller.abort()
  }, [])

  useEffect(() => {
    if (!field || !isEnabled) return
    // A field that is removed or hidden fires no focusout event.
    const observer = new ResizeObserver(() => {
      if (!field.checkVisibility()) setField(null)
    })
    observer.observe(field)
    addEventListener("mousedown", preventFocusLoss, true)
    return () => {
      observer.disconnect()
      removeEventListener("mousedown", preventFocusLoss, true)
    }
  }, [field, isEnabled])

  return isEnabled ? field : null
}
