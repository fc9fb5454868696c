export interface Coordinates {
  lat: number
  lng: number
}

export type LocationResult =
  | { kind: "located"; coordinates: Coordinates }
  | { kind: "denied" }
  | { kind: "unavailable" }

export interface LocationProvider {
  /** Requests the location permission, then reads one position. */
  getCurrentLocation(): Promise<LocationResult>
}
