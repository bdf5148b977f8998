import type { Page } from '@playwright/test'

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true })
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click()
}

export async function checkPassword(page: Page, password: string) {
  await page.getByTestId('password-field').fill(password)
  await getButton(page, 'Check').click()
  await getHeading(page, 'What left your phone').waitFor()
}

export async function submitEmail(page: Page, address: string) {
  await page.getByRole('radio', { name: 'Email' }).click()
  await page.getByTestId('email-field').fill(address)
  await getButton(page, 'Check email').click()
}
