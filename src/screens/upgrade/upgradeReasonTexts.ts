import { FREE_DAILY_CHECK_LIMIT } from '../../lib/pro/dailyLimit'
import type { UpgradeReason } from '../../stores/transient/upgradeSheetStore'

export const UPGRADE_REASON_TEXTS: Record<UpgradeReason, string> = {
  settings: 'Pay once. No subscription, no account.',
  dailyLimit: `Today’s ${FREE_DAILY_CHECK_LIMIT} free checks are used up.`,
  preset: 'That preset is part of Pro.',
  history: 'Your full history is part of Pro.',
  scores: 'Scores in your history are part of Pro.',
  monitoring: 'Email monitoring is part of Pro.',
  widgets: 'Widgets are part of Pro.'
}
