import { expect, test } from '@playwright/test'
import { getButton, getHeading, submitEmail } from './support/actions'

for (const [address, expectedText] of [
  [" O'Neil+tag@Example.com ", 'Found in 3 breaches'],
  ['many@example.com', 'Found in 300 breaches'],
  ['none@example.com', 'None found'],
  ['error@example.com', "Couldn't check, try again"],
  ['busy@example.com', "Couldn't check, try again"]
]) {
  test(`shows "${expectedText}" for ${address}`, async ({ page }) => {
    await page.goto('/')

    await submitEmail(page, address)

    await expect(page.getByText(expectedText)).toBeVisible()
  })
}

test('renders only nearby rows at the end of 1,000 breaches', async ({
  page
}) => {
  test.slow()
  const breaches = Array.from({ length: 1000 }, (_, index) => ({
    name: `Site${index}`,
    title: `Site ${index}`,
    breachDate: '2020-01-01',
    dataClasses: []
  }))
  await page.route('/email/breaches', (route) =>
    route.fulfill({ json: breaches })
  )
  await page.goto('/')
  await submitEmail(page, 'name@example.com')
  await getHeading(page, 'Found in 1,000 breaches').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 600)
    expect(await page.getByText('Site 999').count()).toBe(1)
  }).toPass({ intervals: [50] })

  expect(await page.getByTestId('breach-card').count()).toBeLessThan(100)
})

test('sends the waitlist signup to the server', async ({ page }) => {
  await page.goto('/')
  await submitEmail(page, 'name@example.com')
  await getButton(page, 'Monitor this address').click()
  const response = page.waitForResponse('/waitlist')

  await getButton(page, 'Notify me at launch').click()

  expect((await response).status()).toBe(204)
})

for (const [action, expectedHeading] of [
  ['View Details', 'Found in 2 breaches'],
  ['Generate Safe Password', 'Generate'],
  ['Dismiss', 'Has your password leaked?']
]) {
  test(`follows the alert action ${action}`, async ({ page }) => {
    await page.goto('/?scenario=app-breach-alert')

    await getButton(page, action).click()

    await expect(getHeading(page, expectedHeading)).toBeVisible()
    await expect(page.getByText('New breach: Sample Cloud')).toBeHidden()
  })
}
