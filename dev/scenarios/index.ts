import { APP_SCENARIOS } from './app'
import { EMAIL_SCENARIOS } from './email'
import { GENERATE_SCENARIOS } from './generate'
import { HISTORY_SCENARIOS } from './history'
import { PASSWORD_SCENARIOS } from './password'
import type { Scenario } from './scenario'
import { SETTINGS_SCENARIOS } from './settings'
import { UPGRADE_SCENARIOS } from './upgrade'

export const SCENARIOS: Scenario[] = [
  ...PASSWORD_SCENARIOS,
  ...EMAIL_SCENARIOS,
  ...GENERATE_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...UPGRADE_SCENARIOS,
  ...APP_SCENARIOS
]

export function findScenario(scenarioId: string): Scenario {
  const scenario = SCENARIOS.find(({ id }) => id === scenarioId)
  if (!scenario) {
    const knownIds = SCENARIOS.map(({ id }) => id).join(', ')
    throw new Error(`scenario must be one of ${knownIds}, got ${scenarioId}`)
  }
  return scenario
}
