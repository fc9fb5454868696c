import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { View } from "react-native"
import { SHADOWS } from "theme/shadows"
import type { TabParamList } from "../types"
import { TabButton } from "./TabButton"
import { usePreloadTabs } from "./usePreloadTabs"
import { useTabCounts } from "./useTabCounts"

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const counts = useTabCounts()
  usePreloadTabs(navigation)

  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-surface px-2"
      style={{ ...SHADOWS.bottomBar, paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList
        return (
          <TabButton
            key={route.key}
            navigation={navigation}
            name={name}
            routeKey={route.key}
            isSelected={index === state.index}
            count={counts[name]}
          />
        )
      })}
    </View>
  )
}
