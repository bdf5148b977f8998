import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { SCENARIOS } from '../dev/scenarios'
import { openScenario, selectTheme } from './support/scenarios'

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`
      )
    )
}

for (const scenario of SCENARIOS) {
  test(`${scenario.id} has no serious violation in either theme`, async ({
    page
  }) => {
    await openScenario(page, scenario)

    for (const theme of ['light', 'dark'] as const) {
      await selectTheme(page, theme)
      expect(await listSeriousViolations(page)).toEqual([])
    }
  })
}
