/** Compares by code unit. `localeCompare` is far slower on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}
