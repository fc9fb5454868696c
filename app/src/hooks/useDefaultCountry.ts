import type { CountryCode } from "@fusewell/contract"
import { isSupportedCountry } from "libphonenumber-js"
import { useFirm } from "./useFirm"
import { useServices } from "./useServices"

const FALLBACK_COUNTRY = "IT"

/** Returns the firm's country, or the device's region until the firm has loaded. */
export function useDefaultCountry(): CountryCode {
  const firm = useFirm()
  const { device } = useServices()
  const deviceRegion = device.localeTags
    .flatMap((tag) => tag.split("-"))
    .find((subtag) => isSupportedCountry(subtag))
  return firm?.country ?? deviceRegion ?? FALLBACK_COUNTRY
}
