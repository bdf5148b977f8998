import { createSampleEntry } from '../../../dev/stand-ins/sampleRecords'
import { computeWidgetSnapshot } from './widgetSnapshot'

const COMPROMISED_ENTRY = createSampleEntry(0)
const SAFE_ENTRY = createSampleEntry(1)

test('holds only the latest status and the compromised count', () => {
  expect(computeWidgetSnapshot([SAFE_ENTRY, COMPROMISED_ENTRY], true)).toEqual({
    status: 'safe',
    caption: 'Last check',
    headline: 'Safe',
    detail: '1 needs changing'
  })
})

test('has an empty state', () => {
  expect(computeWidgetSnapshot([], true).status).toBe('empty')
})

test('is locked without Pro, whatever the history holds', () => {
  expect(computeWidgetSnapshot([COMPROMISED_ENTRY], false)).toEqual({
    ...computeWidgetSnapshot([], false),
    status: 'locked'
  })
})
