import { createNavigationContainerRef } from "@react-navigation/native"
import type { RootStackParamList } from "./types"

/** For navigating from outside the navigator, such as from a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()
