import { Banner } from "components/Banner/Banner"
import { useErrorMessage } from "hooks/useErrorMessage"

/** Explains a failed call, and renders nothing while `error` is empty. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage()
  return error ? (
    <Banner tone="accent" message={getErrorMessage(error)} />
  ) : null
}
