import { Header } from "components/Header/Header"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"

interface RequestHeaderProps extends Omit<
  ComponentProps<typeof Header>,
  "title"
> {
  /** Undefined until the request has loaded. */
  number: number | undefined
}

export function RequestHeader({ number, ...headerProps }: RequestHeaderProps) {
  const { t } = useTranslation("requests")
  const title = number ? t("title", { number }) : t("detail.untitled")
  return <Header title={title} {...headerProps} />
}
