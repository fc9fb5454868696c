import { Text } from "components/Text/Text"

interface SectionLabelProps {
  label: string
  className?: string
}

export function SectionLabel({ label, className }: SectionLabelProps) {
  return (
    <Text role="heading" variant="label" className={className}>
      {label}
    </Text>
  )
}
