import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { act, render } from "@testing-library/react-native"
import { useAnnouncement } from "hooks/useAnnouncement"
import { AccessibilityInfo } from "react-native"

const Tab = createBottomTabNavigator()

function AnnouncingScreen({ route }) {
  useAnnouncement(route.name)
  return null
}

function renderMountedTabs() {
  const navigationRef = createNavigationContainerRef()
  render(
    <NavigationContainer ref={navigationRef}>
      <Tab.Navigator
        tabBar={() => null}
        screenOptions={{ lazy: false, headerShown: false }}
      >
        <Tab.Screen name="Shown" component={AnnouncingScreen} />
        <Tab.Screen name="Hidden" component={AnnouncingScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  )
  return navigationRef
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat()
}

test("a hidden tab announces nothing", () => {
  renderMountedTabs()

  expect(listAnnouncements()).toEqual(["Shown"])
})

test("a hidden tab's message is announced when the tab opens", () => {
  const navigationRef = renderMountedTabs()

  act(() => navigationRef.navigate("Hidden"))

  expect(listAnnouncements()).toEqual(["Shown", "Hidden"])
})

test("a message is not repeated when its tab opens again", () => {
  const navigationRef = renderMountedTabs()

  for (const name of ["Hidden", "Shown", "Hidden"]) {
    act(() => navigationRef.navigate(name))
  }

  expect(listAnnouncements()).toEqual(["Shown", "Hidden"])
})
