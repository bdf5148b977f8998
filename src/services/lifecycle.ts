export type LifecycleEvent = 'foreground' | 'background'

export type Lifecycle = {
  /** Returns the unsubscribe function. */
  subscribe: (event: LifecycleEvent, listener: () => void) => () => void
}
