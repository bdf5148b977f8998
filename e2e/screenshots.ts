import { expect, test } from '@playwright/test'
import { SCENARIOS } from '../dev/scenarios'
import { openScenario, selectTheme } from './support/scenarios'

const DEVICES = [
  {
    name: 'regular',
    width: 390,
    height: 844,
    fontScale: 1,
    insets: { top: 47, bottom: 24 }
  },
  { name: 'small', width: 320, height: 568, fontScale: 1, insets: { top: 20 } },
  {
    name: 'large-text',
    width: 320,
    height: 568,
    fontScale: 2,
    insets: { top: 20 }
  },
  // Shows what the two small devices have below the fold.
  {
    name: 'small-full',
    width: 320,
    height: 1000,
    fontScale: 1,
    insets: { top: 20 }
  },
  {
    name: 'large-text-full',
    width: 320,
    height: 1700,
    fontScale: 2,
    insets: { top: 20 }
  }
]

for (const { name, width, height, fontScale, insets } of DEVICES) {
  test.describe(`@${name}:`, () => {
    test.use({ viewport: { width, height }, colorScheme: 'dark' })

    for (const scenario of SCENARIOS) {
      test(`captures ${scenario.id}`, async ({ page, context }) => {
        const session = await context.newCDPSession(page)
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
        const expectedElement = await openScenario(page, scenario, fontScale)
        await expectedElement.scrollIntoViewIfNeeded()
        await expect(expectedElement).toBeInViewport()

        for (const colorScheme of ['dark', 'light'] as const) {
          await selectTheme(page, colorScheme)
          await page.screenshot({
            path: `out/screenshots/${name}/${colorScheme}/${scenario.id}.png`
          })
        }
      })
    }
  })
}
