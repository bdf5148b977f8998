import type { LucideIcon } from 'lucide-react-native'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { CheckStatus } from '../lib/history/historyEntry'
import {
  getStrengthLabel,
  type StrengthLabel
} from '../lib/strength/strengthScore'
import type { ColorName } from '../theme/tokens'

type StatusAppearance = { icon: LucideIcon; color: ColorName }

export const STATUS_APPEARANCES: Record<CheckStatus, StatusAppearance> = {
  safe: { icon: ShieldCheck, color: 'primary' },
  compromised: { icon: ShieldAlert, color: 'danger' }
}

const STRENGTH_COLORS: Record<StrengthLabel, ColorName> = {
  Weak: 'danger',
  Fair: 'warning',
  Strong: 'primary',
  'Very strong': 'primary'
}

export function getStrengthColor(
  score: number,
  status?: CheckStatus
): ColorName {
  return status === 'compromised'
    ? 'danger'
    : STRENGTH_COLORS[getStrengthLabel(score)]
}

/** A breached password is never called strong, whatever its score. */
export function describeStrength(score: number, status?: CheckStatus): string {
  return status === 'compromised' ? 'Breached' : getStrengthLabel(score)
}
