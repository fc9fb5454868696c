import { EmptyState } from "components/EmptyState/EmptyState"
import { Screen } from "components/Screen/Screen"
import { Component, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(["sync", "common"])
  return (
    <Screen>
      <EmptyState
        picture="offline"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("common:actions.retry"), onPress: onRetry }}
      />
    </Screen>
  )
}

/** The engine runs above the boundary, so the outbox keeps sending after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  override render() {
    if (!this.state.hasError) return this.props.children
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />
  }
}
