import { expect, type Page } from '@playwright/test'
import type { Scenario } from '../../dev/scenarios/scenario'

const ANIMATION_DURATION_MS = 700

/** Resolves to the element with the scenario's text, once nothing moves. */
export async function openScenario(
  page: Page,
  scenario: Scenario,
  fontScale = 1
) {
  await page.goto(`/?scenario=${scenario.id}&fontScale=${fontScale}`)
  await expect(page.locator('body')).toHaveAttribute('data-ready')
  const expectedElement = page
    .getByText(scenario.expectedText)
    .filter({ visible: true })
    .first()
  await expect(expectedElement).toBeVisible()
  await page.evaluate(() => document.fonts.ready)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  return expectedElement
}

export async function selectTheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme })
  // The first frame delivers the change, and the second shows its render.
  for (let frameIndex = 0; frameIndex < 2; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame))
  }
}
