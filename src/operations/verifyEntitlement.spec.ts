import { subDays } from 'date-fns/subDays'
import {
  seedHistory,
  seedMonitoredEmail,
  seedPro
} from '../../dev/stand-ins/sampleRecords'
import { SAMPLE_TIME } from '../../dev/stand-ins/sampleTime'
import { createTestDevice } from '../../test/createTestDevice'
import { isProUser } from './access'
import { acceptPurchase, buyPro } from './purchases'
import { verifyEntitlement } from './verifyEntitlement'

function createRefundResponse() {
  return Response.json({
    isPro: false,
    productId: 'pro',
    verifiedAt: SAMPLE_TIME.toISOString()
  })
}

test('sends nothing without a purchase', async () => {
  const device = await createTestDevice()

  await verifyEntitlement(device)

  expect(device.fetch).not.toHaveBeenCalled()
})

describe('after a refund', () => {
  let device

  beforeEach(async () => {
    device = await createTestDevice(
      seedPro(),
      seedHistory(25),
      seedMonitoredEmail()
    )
    device.fetch.mockResolvedValue(createRefundResponse())
    await verifyEntitlement(device)
    await device.restartProcess()
  })

  test('ends Pro immediately', () => {
    expect(isProUser(device)).toBe(false)
  })

  test('deletes nothing', () => {
    expect(device.stores.history.getState()).toHaveLength(25)
    expect(device.stores.monitoredEmails.getState()).toHaveLength(1)
  })
})

describe.each([
  ['a network error', () => Promise.reject(new Error('network'))],
  ['status 422', async () => new Response('', { status: 422 })],
  ['status 503', async () => new Response('', { status: 503 })]
])('after %s', (_name, createResponse) => {
  test.each([
    [6, true],
    [7, false]
  ])('at %i days since verifiedAt, Pro is %s', async (ageInDays, expected) => {
    const device = await createTestDevice(
      seedPro(subDays(SAMPLE_TIME, ageInDays))
    )
    device.fetch.mockImplementation(createResponse)

    await verifyEntitlement(device)

    expect(isProUser(device)).toBe(expected)
  })
})

test('keeps an unverified purchase and grants Pro once it is verified', async () => {
  const device = await createTestDevice()
  device.fetch.mockRejectedValueOnce(new Error('network'))
  await buyPro(device)
  expect(isProUser(device)).toBe(false)

  await device.restartProcess()
  await verifyEntitlement(device)

  expect(isProUser(device)).toBe(true)
})

test('ignores a late answer about a replaced purchase', async () => {
  const device = await createTestDevice(seedPro())
  const sendResponse = device.deferResponse()
  const verification = verifyEntitlement(device)
  await jest.advanceTimersByTimeAsync(0)

  await acceptPurchase(device, { platform: 'ios', token: 'second-purchase' })
  sendResponse(createRefundResponse())
  await verification

  expect(isProUser(device)).toBe(true)
})
