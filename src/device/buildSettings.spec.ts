import { parseBuildSettings } from './buildSettings'

const validSettings = {
  apiUrl: 'https://api.example.com/v1',
  supportAddress: 'help@example.com'
}
const release = { allowHttp: false }

test('accepts an HTTPS URL and an email address', () => {
  expect(parseBuildSettings(validSettings, release)).toEqual(validSettings)
})

test('ignores whitespace around each value', () => {
  const values = {
    apiUrl: ` ${validSettings.apiUrl}\r`,
    supportAddress: `${validSettings.supportAddress} `
  }
  expect(parseBuildSettings(values, release)).toEqual(validSettings)
})

test('accepts an HTTP URL in a debug build', () => {
  const values = { ...validSettings, apiUrl: 'http://localhost:8080' }
  expect(parseBuildSettings(values)).toEqual(values)
})

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://user:secret@api.example.com',
  'https://api.example.com?key=1'
])('rejects the API URL %p in a release build', (apiUrl) => {
  expect(() =>
    parseBuildSettings({ ...validSettings, apiUrl }, release)
  ).toThrow('LEAKLIGHT_API_URL must be an https:// URL')
})

test.each([undefined, '', 'help'])(
  'rejects the support address %p',
  (supportAddress) => {
    expect(() =>
      parseBuildSettings({ ...validSettings, supportAddress }, release)
    ).toThrow('LEAKLIGHT_SUPPORT_ADDRESS must be an email address')
  }
)
