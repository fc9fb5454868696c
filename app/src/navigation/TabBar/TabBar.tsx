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
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { SHADOWS } from "theme/shadows"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import type { TabParamList } from "../types"
import { useTabCounts } from "./useTabCounts"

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

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const counts = useTabCounts()

  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-surface px-2"
      style={{ ...SHADOWS.bottomBar, paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList
        const label = t(`tabs.${name}`)
        const count = counts[name] ?? 0
        const isSelected = index === state.index

        function selectTab() {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          })
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name)
        }

        return (
          <Touchable
            key={route.key}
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
      })}
    </View>
  )
}
