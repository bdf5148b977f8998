import { expect, test } from '@playwright/test'
import {
  checkPassword,
  getButton,
  getHeading,
  openTab
} from './support/actions'

test.beforeEach(({ page }) => page.goto('/'))

test('finds "password" with the one request GET /range/5BAA6', async ({
  page,
  baseURL
}) => {
  const apiRequests = []
  page.on('request', (request) => {
    if (request.resourceType() === 'fetch')
      apiRequests.push(`${request.method()} ${request.url()}`)
  })

  await checkPassword(page, 'password')

  await expect(getHeading(page, 'Found in 3,861,493 breaches')).toBeVisible()
  expect(apiRequests).toEqual([`GET ${baseURL}/range/5BAA6`])
})

test('does not find a generated password', async ({ page }) => {
  await openTab(page, 'Generate')
  await getButton(page, 'Check').click()

  await page.getByTestId('check-password-button').click()

  await expect(getHeading(page, 'Not found')).toBeVisible()
})

test('disables Check when the connection drops', async ({ page, context }) => {
  await page.getByTestId('password-field').fill('password')

  await context.setOffline(true)

  await expect(getButton(page, 'Check')).toBeDisabled()
})

test('keeps 2 of 3 entries after a swipe to delete and a restart', async ({
  page
}) => {
  for (const password of ['password', 'letmein', 'k7#Vq2mX@9tRw!4e'])
    await checkPassword(page, password)
  await openTab(page, 'History')
  const rows = page.getByTestId('history-row')
  const { x, y, width } = await rows.first().boundingBox()

  await page.mouse.move(x + width - 20, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + width - 160, y + 20, { steps: 10 })
  await page.mouse.up()
  await page.getByText('Delete', { exact: true }).first().click()
  await expect(rows).toHaveCount(2)

  await page.reload()
  await expect(rows).toHaveCount(2)
})
