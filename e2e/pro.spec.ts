import { expect, test } from '@playwright/test'
import { checkPassword, getButton, getHeading } from './support/actions'

test('goes from the daily limit through Buy to a sixth check', async ({
  page
}) => {
  await page.goto('/')
  for (let index = 0; index < 5; index++)
    await checkPassword(page, `password-${index}`)
  await page.getByTestId('password-field').fill('password')

  // Playwright would otherwise wait for the disabled button to be enabled.
  await getButton(page, 'Check').click({ force: true })
  await getButton(page, 'Buy for $4.99').click()
  await getButton(page, 'Done').click()
  await getButton(page, 'Check').click()

  await expect(getHeading(page, 'Found in 3,861,493 breaches')).toBeVisible()
})

test('restores the purchase after a reinstall', async ({ page }) => {
  await page.goto('/settings')
  await getButton(page, 'Get Leaklight Pro').click()
  await getButton(page, 'Buy for $4.99').click()
  await getButton(page, 'Done').click()
  await page.evaluate(() => localStorage.clear())
  await page.reload()

  await getButton(page, 'Get Leaklight Pro').click()
  await getButton(page, 'Restore purchase').click()

  await expect(getHeading(page, 'You have Pro')).toBeVisible()
})

test('closes the upgrade sheet with a tap outside it', async ({ page }) => {
  await page.goto('/settings')
  await getButton(page, 'Get Leaklight Pro').click()

  await getButton(page, 'Close').click({ position: { x: 20, y: 10 } })

  await expect(getHeading(page, 'Leaklight Pro')).toBeHidden()
})
