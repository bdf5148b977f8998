import { Linking } from 'react-native'
import { systemLinks } from './links'

test('resolves to true when an app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined)

  expect(await systemLinks.openUrl('mailto:help@example.com')).toBe(true)
})

test('resolves to false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'))

  expect(await systemLinks.openUrl('mailto:help@example.com')).toBe(false)
})
