import { expect, test } from '@playwright/test'
import { getButton, getHeading } from './support/actions'

test.use({ viewport: { width: 320, height: 568 } })

test.beforeEach(({ page }) => page.goto('/generate'))

async function dragSliderToMaximum(page) {
  await page.getByRole('slider').hover()
  const { x, y, width, height } = await page.getByRole('slider').boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width + 2, y + height / 2, { steps: 10 })
  await page.mouse.up()
  await expect(page.getByTestId('generated-password')).toHaveText(/^.{64}$/)
}

test('shows all 64 characters at 320 dp', async ({ page }) => {
  await dragSliderToMaximum(page)

  const overflow = await page
    .getByTestId('generated-password')
    .evaluate((element) => ({
      x: element.scrollWidth - element.clientWidth,
      y: element.scrollHeight - element.clientHeight
    }))
  expect(overflow).toEqual({ x: 0, y: 0 })
})

test('does not move the slider while the length changes', async ({ page }) => {
  await page.getByRole('slider').hover()
  await page.evaluate(() => document.fonts.ready)
  const initialBox = await page.getByRole('slider').boundingBox()

  await dragSliderToMaximum(page)

  expect(await page.getByRole('slider').boundingBox()).toEqual(initialBox)
})

test('copies exactly the displayed password', async ({ page }) => {
  await dragSliderToMaximum(page)

  await getButton(page, 'Copy').click()

  const clipboardText = await page.evaluate(() =>
    navigator.clipboard.readText()
  )
  await expect(page.getByTestId('generated-password')).toHaveText(clipboardText)
})

test('scrolls the spelling sheet to the last character', async ({ page }) => {
  await getButton(page, 'Spell it out').click()
  await getHeading(page, 'Spell it out').hover()

  // The sheet ignores scrolling until its opening animation ends.
  await expect(async () => {
    await page.mouse.wheel(0, 1000)
    await expect(page.getByRole('listitem').last()).toBeInViewport({
      timeout: 500
    })
  }).toPass()
})
