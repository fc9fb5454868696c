import type { User } from "@fusewell/contract"
import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useUser } from "hooks/useUser"
import { ChatScreen } from "screens/common/ChatScreen/ChatScreen"
import { DeleteAccountScreen } from "screens/common/DeleteAccountScreen/DeleteAccountScreen"
import { EditProfileScreen } from "screens/common/EditProfileScreen/EditProfileScreen"
import { PhotoViewerScreen } from "screens/common/PhotoViewerScreen/PhotoViewerScreen"
import { PrivacyScreen } from "screens/common/PrivacyScreen/PrivacyScreen"
import { WorkReportScreen } from "screens/common/WorkReportScreen/WorkReportScreen"
import { AddressesScreen } from "screens/customer/AddressesScreen/AddressesScreen"
import { BookAppointmentScreen } from "screens/customer/BookAppointmentScreen/BookAppointmentScreen"
import { BookingConfirmedScreen } from "screens/customer/BookingConfirmedScreen/BookingConfirmedScreen"
import { EditAddressScreen } from "screens/customer/EditAddressScreen/EditAddressScreen"
import { HistoryScreen } from "screens/customer/HistoryScreen/HistoryScreen"
import { NewRequestScreen } from "screens/customer/NewRequestScreen/NewRequestScreen"
import { PendingRequestScreen } from "screens/customer/PendingRequestScreen/PendingRequestScreen"
import { RequestDetailScreen } from "screens/customer/RequestDetailScreen/RequestDetailScreen"
import { CodeEntryScreen } from "screens/signIn/CodeEntryScreen/CodeEntryScreen"
import { PhoneSignInScreen } from "screens/signIn/PhoneSignInScreen/PhoneSignInScreen"
import { ProfileSetupScreen } from "screens/signIn/ProfileSetupScreen/ProfileSetupScreen"
import { SignInLockProvider } from "screens/signIn/SignInLock/SignInLockProvider"
import { FinishVisitScreen } from "screens/staff/FinishVisitScreen/FinishVisitScreen"
import { FirmDetailsScreen } from "screens/staff/FirmDetailsScreen/FirmDetailsScreen"
import { PhonedInRequestScreen } from "screens/staff/PhonedInRequestScreen/PhonedInRequestScreen"
import { SendQuoteScreen } from "screens/staff/SendQuoteScreen/SendQuoteScreen"
import { StaffMemberScreen } from "screens/staff/StaffMemberScreen/StaffMemberScreen"
import { StaffRequestScreen } from "screens/staff/StaffRequestScreen/StaffRequestScreen"
import { TeamScreen } from "screens/staff/TeamScreen/TeamScreen"
import { VisitScreen } from "screens/staff/VisitScreen/VisitScreen"
import { navigationRef } from "./navigationRef"
import { CustomerTabs, StaffTabs } from "./Tabs"
import type { RootStackParamList } from "./types"
import { useNavigationTheme } from "./useNavigationTheme"

const Stack = createNativeStackNavigator<RootStackParamList>()

const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </>
)

const CUSTOMER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={CustomerTabs} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="PendingRequest" component={PendingRequestScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="BookAppointment" component={BookAppointmentScreen} />
    <Stack.Screen name="BookingConfirmed" component={BookingConfirmedScreen} />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="EditAddress" component={EditAddressScreen} />
  </>
)

const STAFF_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={StaffTabs} />
    <Stack.Screen name="RequestDetail" component={StaffRequestScreen} />
    <Stack.Screen name="PhonedInRequest" component={PhonedInRequestScreen} />
    <Stack.Screen name="SendQuote" component={SendQuoteScreen} />
    <Stack.Screen name="Visit" component={VisitScreen} />
    <Stack.Screen name="FinishVisit" component={FinishVisitScreen} />
  </>
)

const OWNER_SCREENS = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Screen name="FirmDetails" component={FirmDetailsScreen} />
  </>
)

const COMMON_SCREENS = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="WorkReport" component={WorkReportScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The swipe back on iOS would compete with panning the photo.
      options={{ animation: "fade", gestureEnabled: false }}
    />
  </>
)

function getScreens(user: User | null) {
  if (!user) return SIGN_IN_SCREENS
  if (user.isNew) {
    return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
  }
  return (
    <>
      {user.role === "staff" ? STAFF_SCREENS : CUSTOMER_SCREENS}
      {user.isOwner && OWNER_SCREENS}
      {COMMON_SCREENS}
    </>
  )
}

export function RootNavigator() {
  const user = useUser()
  const theme = useNavigationTheme()
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SignInLockProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Group navigationKey={user?.role}>
            {getScreens(user)}
          </Stack.Group>
        </Stack.Navigator>
      </SignInLockProvider>
    </NavigationContainer>
  )
}
