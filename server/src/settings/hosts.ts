import { isIP } from "node:net"
import ipaddr from "ipaddr.js"

/** Returns the host of `url` without the brackets of an IPv6 address. */
export function getUrlHost(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, "")
}

export function isLoopbackHost(host: string): boolean {
  if (!isIP(host)) return host.toLowerCase() === "localhost"
  return ipaddr.process(host).range() === "loopback"
}
