export type Clipboard = {
  copyText: (text: string) => Promise<void>
  /** Marked sensitive on Android; local-only and expiring on iOS. */
  copyPassword: (password: string) => Promise<void>
}
