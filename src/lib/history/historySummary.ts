import { formatQuantity } from '../numbers'
import type { CheckStatus, HistoryEntry } from './historyEntry'

export const STATUS_LABELS: Record<CheckStatus, string> = {
  safe: 'Safe',
  compromised: 'Compromised'
}

export function countCompromisedEntries(
  entries: readonly HistoryEntry[]
): number {
  return entries.filter(({ status }) => status === 'compromised').length
}

export function describeCompromisedCount(compromisedCount: number): string {
  if (compromisedCount === 0) return 'None compromised'
  return `${formatQuantity(compromisedCount, 'needs', 'need')} changing`
}
