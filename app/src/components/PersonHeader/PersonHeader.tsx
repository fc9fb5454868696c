import { formatPhone } from "@fusewell/contract"
import { Avatar } from "components/Avatar/Avatar"
import { Text } from "components/Text/Text"
import type { ReactNode } from "react"
import { View } from "react-native"

const LONG_NAME_LENGTH = 24

interface PersonHeaderProps {
  person: { fullName: string; phone: string }
  action?: ReactNode
}

export function PersonHeader({ person, action }: PersonHeaderProps) {
  return (
    <View className="flex-row items-center">
      <Avatar name={person.fullName} size="large" />
      <View className="flex-1 pl-3.5">
        <Text
          role="heading"
          variant={
            person.fullName.length > LONG_NAME_LENGTH ? "header" : "hero"
          }
          weight="bold"
        >
          {person.fullName}
        </Text>
        <Text tone="secondary">{formatPhone(person.phone)}</Text>
      </View>
      {action}
    </View>
  )
}
