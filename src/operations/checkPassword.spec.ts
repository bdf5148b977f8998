import { createTextResponse } from '../../dev/stand-ins/sampleApi'
import {
  seedHistory,
  seedPro,
  seedUsage
} from '../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../test/createTestDevice'
import { getAvailableCheckCount } from './access'
import { checkPassword } from './checkPassword'

function submitPassword(device, password) {
  device.stores.passwordForm.setInput(password)
  return checkPassword(device, device.stores.passwordForm)
}

test('sends only the prefix and the padding header', async () => {
  const device = await createTestDevice()

  await submitPassword(device, 'password')

  const [[request]] = device.fetch.mock.calls
  expect(request).toMatchObject({
    method: 'GET',
    url: 'https://api.test/range/5BAA6',
    body: null
  })
  expect(Object.fromEntries(request.headers)).toEqual({ 'add-padding': 'true' })
})

test('stores the 40-character hash and no plaintext', async () => {
  const device = await createTestDevice()

  await submitPassword(device, 'hunter2')

  const storedText = JSON.stringify([
    ...(await device.services.storage.readAllValues())
  ])
  expect(storedText).toContain('F3BBBD66A63D4BF1747940578EC3D0103530E21D')
  expect(storedText).not.toContain('hunter2')
})

test('updates the entry of a password that is checked again', async () => {
  const device = await createTestDevice(seedHistory(1))
  device.fetch.mockResolvedValueOnce(createTextResponse(''))
  jest.setSystemTime(new Date('2027-02-01T12:00:00.000Z'))

  await submitPassword(device, 'password')
  await device.restartProcess()

  expect(device.stores.history.getState()).toMatchObject([
    { status: 'safe', breachCount: 0, checkedAt: '2027-02-01T12:00:00.000Z' }
  ])
})

describe.each([
  [
    'a network error',
    () => Promise.reject(new TypeError('Network request failed'))
  ],
  ['status 503', async () => createTextResponse('', { status: 503 })],
  [
    'HTML with status 200',
    async () =>
      new Response('<html></html>', {
        headers: { 'Content-Type': 'text/html' }
      })
  ],
  [
    'an empty HTML page',
    async () => new Response('', { headers: { 'Content-Type': 'text/html' } })
  ],
  ['an empty body with no content type', async () => new Response(null)],
  ['a truncated line', async () => createTextResponse('1E4C9B93F3')]
])('after %s', (_name, createResponse) => {
  let device

  beforeEach(async () => {
    device = await createTestDevice()
    device.fetch.mockImplementation(createResponse)
    await submitPassword(device, 'password')
  })

  test('reports a failure', () => {
    expect(device.stores.passwordForm.getState().lookup.status).toBe('failed')
  })

  test('adds no history entry', () => {
    expect(device.stores.history.getState()).toEqual([])
  })

  test('uses no check', () => {
    expect(getAvailableCheckCount(device)).toBe(5)
  })
})

test('sends one request and uses one check for a double submit', async () => {
  const device = await createTestDevice()

  await Promise.all([
    submitPassword(device, 'password'),
    checkPassword(device, device.stores.passwordForm)
  ])

  expect(device.fetch).toHaveBeenCalledTimes(1)
  expect(getAvailableCheckCount(device)).toBe(4)
})

test('does not check the displayed result again', async () => {
  const device = await createTestDevice()
  await submitPassword(device, 'password')

  await checkPassword(device, device.stores.passwordForm)

  expect(device.fetch).toHaveBeenCalledTimes(1)
})

test('does not exceed the limit with overlapping checks', async () => {
  const device = await createTestDevice(seedUsage(4))

  await Promise.all([
    submitPassword(device, 'first'),
    submitPassword(device, 'second')
  ])

  expect(device.stores.history.getState()).toHaveLength(1)
})

test('has no limit for a Pro user', async () => {
  const device = await createTestDevice(seedUsage(5), seedPro())

  await submitPassword(device, 'password')

  expect(device.stores.history.getState()).toHaveLength(1)
})
