import type { PermissionName } from "services/ports/Permissions"
import { createObservable } from "../device/observable"

export interface BannerContent {
  app: string
  text: string
  /** Without it, the banner stays until it is dismissed. */
  durationMs?: number
}

export interface PermissionRequest {
  name: PermissionName
  onAnswer(answer: "granted" | "denied"): void
}

export type SystemUi = ReturnType<typeof createSystemUi>

/** The state of what a phone's operating system draws over the app. */
export function createSystemUi() {
  const appLaunches: { app: string; target: string }[] = []
  return {
    appLaunches,
    banner: createObservable<BannerContent | null>(null),
    permissionPrompt: createObservable<PermissionRequest | null>(null),
    isSettingsOpen: createObservable(false),
  }
}
