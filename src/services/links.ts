export type Links = {
  /** Resolves to false if no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>
}
