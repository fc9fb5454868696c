import { Header } from "components/Header/Header"
import { useRequestWording } from "hooks/useRequestWording"
import type { VisitDetail } from "hooks/useVisitQuery"
import type { ReactNode } from "react"

interface VisitHeaderProps {
  title: string
  visit: VisitDetail | undefined
  action?: ReactNode
}

export function VisitHeader({ visit, ...headerProps }: VisitHeaderProps) {
  const { localizeName } = useRequestWording()
  const request = visit?.request
  return (
    <Header
      subtitle={
        request && `#${request.number} · ${localizeName(request.customerName)}`
      }
      {...headerProps}
    />
  )
}
