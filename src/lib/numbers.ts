const numberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 1
})

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Returns, for example, "1 bit", "1.7 bits" or "1,352 breaches". */
export function formatQuantity(
  value: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  const text = formatNumber(value)
  return `${text} ${text === '1' ? singular : plural}`
}

export function formatBreachCount(breachCount: number): string {
  return formatQuantity(breachCount, 'breach', 'breaches')
}
