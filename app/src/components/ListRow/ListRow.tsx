import { Icon } from "components/Icon/Icon"
import { StatusLine, type Status } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"

interface ListRowProps {
  leading: ReactNode
  title: string
  detail: string
  status?: Status
  onPress: () => void
}

export function ListRow({
  leading,
  title,
  detail,
  status,
  onPress,
}: ListRowProps) {
  return (
    <Touchable
      onPress={onPress}
      className="mx-4 flex-row items-center gap-3 border-b border-hairline py-3.5"
    >
      {leading}
      <View className="flex-1 gap-px">
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
        {status && <StatusLine {...status} />}
      </View>
      <Icon icon={ChevronRight} tone="accent" size={18} />
    </Touchable>
  )
}
