import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { ChatsScreen } from "screens/common/ChatsScreen/ChatsScreen"
import { ProfileScreen } from "screens/common/ProfileScreen/ProfileScreen"
import { AppointmentsScreen } from "screens/customer/AppointmentsScreen/AppointmentsScreen"
import { HomeScreen } from "screens/customer/HomeScreen/HomeScreen"
import { AgendaScreen } from "screens/staff/AgendaScreen/AgendaScreen"
import { InboxScreen } from "screens/staff/InboxScreen/InboxScreen"
import { TabBar } from "./TabBar/TabBar"
import type { TabParamList } from "./types"

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />
}

function Tabs({ children }: { children: ReactNode }) {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {children}
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  )
}

export function CustomerTabs() {
  return (
    <Tabs>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Appointments" component={AppointmentsScreen} />
    </Tabs>
  )
}

export function StaffTabs() {
  return (
    <Tabs>
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
    </Tabs>
  )
}
