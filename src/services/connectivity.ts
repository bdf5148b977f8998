export type Connectivity = {
  /** An unknown state counts as online. */
  isOnline: () => boolean
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
}
