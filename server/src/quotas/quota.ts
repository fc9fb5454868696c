import { secondsInDay, secondsInHour } from "date-fns/constants"
import ipaddr from "ipaddr.js"
import type { ServerContext } from "../../context"
import { computeKeyedHash } from "../keyedHash"

const WINDOW_SECONDS = {
  codesPerRecipientPerDay: secondsInDay,
  codesPerNetworkPerHour: secondsInHour,
  foreignCodesPerDay: secondsInDay,
}
const IPV6_PREFIX_BYTES = 8

export interface SendQuota {
  key: Buffer
  maxCount: number
  windowSeconds: number
}

export function createQuota(
  { limits, tokenSecret }: ServerContext,
  limitName: keyof typeof WINDOW_SECONDS,
  scope = ""
): SendQuota {
  return {
    key: computeKeyedHash(tokenSecret, limitName, scope),
    maxCount: limits[limitName],
    windowSeconds: WINDOW_SECONDS[limitName],
  }
}

/** One IPv6 subscriber holds a whole /64, so its addresses count as one. */
export function getNetworkId(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return ""
  return ipaddr
    .process(clientAddress)
    .toByteArray()
    .slice(0, IPV6_PREFIX_BYTES)
    .join(".")
}
