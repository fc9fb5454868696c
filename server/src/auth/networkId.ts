import ipaddr from "ipaddr.js"

const IPV6_PREFIX_BYTES = 8

/** One IPv6 subscriber holds a whole /64, so its addresses count as one. */
export function getNetworkId(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return ""
  return ipaddr
    .process(clientAddress)
    .toByteArray()
    .slice(0, IPV6_PREFIX_BYTES)
    .join(".")
}
