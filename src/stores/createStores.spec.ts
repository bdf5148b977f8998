import { createMemoryStorage } from '../../dev/stand-ins/memoryStorage'
import {
  createSampleEntry,
  seedHistory
} from '../../dev/stand-ins/sampleRecords'
import { createStores } from './createStores'

let storage

beforeEach(() => {
  storage = createMemoryStorage()
})

async function openStores() {
  const stores = createStores({ storage })
  await stores.waitForHydration()
  return stores
}

test('loads the history newest first', async () => {
  await seedHistory(3)(await openStores())

  const { history } = await openStores()

  expect(history.getState()).toEqual([0, 1, 2].map(createSampleEntry))
})

test.each([
  ['invalid JSON', '{"version":1,'],
  ['invalid data', '{"version":1,"data":{"id":"x"}}'],
  [
    'a newer format version',
    JSON.stringify({ version: 2, data: createSampleEntry(9) })
  ]
])('keeps the other entries if one has %s', async (_name, storedValue) => {
  await seedHistory(2)(await openStores())
  await storage.writeValue('history/x', storedValue)

  const { history } = await openStores()

  expect(history.getState()).toHaveLength(2)
})

test('keeps a copy of an unreadable value when it is overwritten', async () => {
  await storage.writeValue('entitlement', 'damaged')

  await (await openStores()).entitlement.saveChanges({ isPro: false })

  expect((await storage.readAllValues()).get('unreadable/entitlement')).toBe(
    'damaged'
  )
})

test('reads again after a failed read', async () => {
  await seedHistory(1)(await openStores())
  jest.spyOn(storage, 'readAllValues').mockRejectedValueOnce(new Error('I/O'))
  const stores = createStores({ storage })

  await expect(stores.waitForHydration()).rejects.toThrow('I/O')
  await stores.waitForHydration()

  expect(stores.history.getState()).toHaveLength(1)
})

test('writes only the new entry of a long history', async () => {
  const stores = await openStores()
  await seedHistory(500)(stores)
  const writeValue = jest.spyOn(storage, 'writeValue')
  const entry = createSampleEntry(500)

  await stores.history.saveItem(entry)

  expect(writeValue.mock.calls).toEqual([
    ['history/entry-500', JSON.stringify({ version: 1, data: entry })]
  ])
})

test('removes unreadable entries with all the others', async () => {
  await storage.writeValue('history/x', 'damaged')
  const stores = await openStores()
  await seedHistory(2)(stores)

  await stores.history.removeAllItems()

  expect((await storage.readAllValues()).size).toBe(0)
})

describe('after a failed write', () => {
  let stores

  beforeEach(async () => {
    stores = await openStores()
    jest
      .spyOn(storage, 'writeValue')
      .mockRejectedValueOnce(new Error('disk full'))
    await stores.history.saveItem(createSampleEntry(0))
  })

  test('shows a toast', () => {
    expect(stores.toast.getState().message.text).toMatch('Couldn’t save')
  })

  test('retries it with the next write', async () => {
    await stores.history.saveItem(createSampleEntry(1))

    expect((await openStores()).history.getState()).toHaveLength(2)
  })
})
