export interface DeviceInfo {
  /** BCP 47 tags in the user's order of preference. */
  localeTags: string[]
  modelName: string
  appVersion: string
}
