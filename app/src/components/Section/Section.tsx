import { SectionLabel } from "components/SectionLabel/SectionLabel"
import type { ReactNode } from "react"
import { View } from "react-native"

interface SectionProps {
  label: string
  className?: string
  children: ReactNode
}

export function Section({ label, className, children }: SectionProps) {
  return (
    <View className={className}>
      <SectionLabel label={label} className="pb-1" />
      {children}
    </View>
  )
}
