import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { CountBadge } from "components/CountBadge/CountBadge"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import House from "lucide-react-native/icons/house"
import Inbox from "lucide-react-native/icons/inbox"
import MessageCircle from "lucide-react-native/icons/message-circle"
import UserRound from "lucide-react-native/icons/user-round"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import type { TabParamList } from "../types"

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Appointments: CalendarDays,
  Inbox,
  Agenda: CalendarDays,
  Chats: MessageCircle,
  Profile: UserRound,
}

/** iOS has no trait for `tab`, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab"

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  name: keyof TabParamList
  routeKey: string
  isSelected: boolean
  count?: number
}

export const TabButton = memo(function TabButton({
  navigation,
  name,
  routeKey,
  isSelected,
  count = 0,
}: TabButtonProps) {
  const { t } = useTranslation()
  const label = t(`tabs.${name}`)

  function selectTab() {
    const event = navigation.emit({
      type: "tabPress",
      target: routeKey,
      canPreventDefault: true,
    })
    if (!isSelected && !event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        count > 0 ? t("tabWithCount", { label, total: count }) : label
      }
      onPress={selectTab}
      className="min-h-14 grow items-center justify-center gap-0.5 pb-1 pt-2"
    >
      <View className="w-14 items-center">
        <Icon
          icon={TAB_ICONS[name]}
          tone={isSelected ? "accent" : "secondary"}
          size={23}
        />
        <CountBadge count={count} className="absolute -top-1.5 left-8" />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? "semibold" : "medium"}
        tone={isSelected ? "primary" : "secondary"}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
})
