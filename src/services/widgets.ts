/** What every widget shows. It holds no hash. */
export type WidgetSnapshot = {
  /** Selects the icon and color. A locked widget has no Generate shortcut. */
  status: 'locked' | 'empty' | 'safe' | 'compromised'
  caption: string
  headline: string
  detail: string
}

export type Widgets = {
  showSnapshot: (snapshot: WidgetSnapshot) => Promise<void>
}
