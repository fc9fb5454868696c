import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"

export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="detail" tone="accent" className="pt-1.5">
      {message}
    </Text>
  )
}
