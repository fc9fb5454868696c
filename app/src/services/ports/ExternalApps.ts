export interface ExternalApps {
  dialPhone(phone: string): Promise<void>
  /** `destination` is a typed address or `lat,lng`. */
  openMaps(destination: string): Promise<void>
  openUrl(url: string): Promise<void>
}
