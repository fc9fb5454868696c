export type PermissionName = "calendar" | "camera" | "photoLibrary" | "location"

/** `undetermined` means that a request may still show the system prompt. */
export type PermissionStatus = "granted" | "denied" | "undetermined"

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>
  requestPermission(name: PermissionName): Promise<"granted" | "denied">
  openSettings(): Promise<void>
}
