import { EmptyState } from "components/EmptyState/EmptyState"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { Component, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(["sync", "common"])
  return (
    <ScrollScreen>
      <EmptyState
        picture="offline"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("common:actions.retry"), onPress: onRetry }}
      />
    </ScrollScreen>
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
