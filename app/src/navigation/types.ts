import type { Area, RouteInput } from "@fusewell/contract"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

export type TabParamList = {
  Home: undefined
  Appointments: undefined
  Inbox: undefined
  Agenda: undefined
  Chats: undefined
  Profile: undefined
}

export type CodeChannel = NonNullable<
  RouteInput<"requestCode">["body"]["channel"]
>

type SignInParamList = {
  PhoneSignIn: undefined
  /** Without `channel`, the user already has a code. */
  CodeEntry: { phone: string; channel?: CodeChannel; resendAfter: number }
  ProfileSetup: undefined
}

type CommonParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  /** Customers and staff each register their own screen under this name. */
  RequestDetail: { requestId: string }
  PhotoViewer: { photoIds: string[]; initialIndex: number }
  WorkReport: { requestId: string; appointmentId: string }
  /** Without `threadId`, the customer's general support thread. */
  Chat: { threadId?: string; requestId?: string; initialText?: string }
  EditProfile: undefined
  Privacy: undefined
  DeleteAccount: undefined
}

type CustomerParamList = {
  /** With neither id, the latest draft for `area` is resumed. */
  NewRequest: { area: Area; draftId?: string; templateRequestId?: string }
  /** A request that is still in the outbox. */
  PendingRequest: { clientId: string }
  History: undefined
  BookAppointment: { requestId: string }
  BookingConfirmed: { requestId: string; appointmentId: string }
  Addresses: undefined
  EditAddress: { addressId?: string }
}

type StaffParamList = {
  PhonedInRequest: undefined
  SendQuote: { requestId: string }
  Visit: { requestId: string; appointmentId: string }
  FinishVisit: { requestId: string; appointmentId: string }
  Team: undefined
  StaffMember: { staffId: string }
  FirmDetails: undefined
}

export type RootStackParamList = SignInParamList &
  CommonParamList &
  CustomerParamList &
  StaffParamList

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>
