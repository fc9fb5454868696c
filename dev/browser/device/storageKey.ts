/** All phones share one origin, so each prefixes its `localStorage` keys and cache names. */
export function getStorageKey(phoneId: string, name: string): string {
  return `fusewell/${phoneId}/${name}`
}
