import { setImmediate as flushPromises } from 'node:timers/promises'
import { AppRegistry, NativeModules, Platform } from 'react-native'
import type { WidgetSnapshot } from '../../services/widgets'
import { darkColors, lightColors } from '../../theme/tokens'
import type * as AndroidWidgetsModule from './androidWidgets'

type WidgetNode = { props: Record<string, unknown>; children?: WidgetNode[] }

// Only the native module is mocked, so the library builds the real widget tree.
// It selects that module by platform when it loads.
const widgetInfo = {
  widgetName: 'StatusWidget',
  widgetId: 1,
  width: 170,
  height: 170
}
const drawWidgetById = jest.fn()
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [widgetInfo]
}
jest.replaceProperty(Platform, 'OS', 'android')
const { androidWidgets, registerAndroidWidgetTask } =
  jest.requireActual<typeof AndroidWidgetsModule>('./androidWidgets')

const snapshot: WidgetSnapshot = {
  status: 'compromised',
  caption: 'Last check',
  headline: 'Compromised',
  detail: '2 need changing'
}

function listPropValues(
  { props, children = [] }: WidgetNode,
  name: string
): unknown[] {
  return [
    props[name],
    ...children.flatMap((child) => listPropValues(child, name))
  ].filter(Boolean)
}

async function drawSnapshot(status: WidgetSnapshot['status']) {
  await androidWidgets.showSnapshot({ ...snapshot, status })
  await flushPromises()
  return drawWidgetById.mock.lastCall[0]
}

beforeEach(() => drawWidgetById.mockClear())

test('draws the texts of the snapshot and the Generate shortcut', async () => {
  const { light } = await drawSnapshot('compromised')

  expect(listPropValues(light, 'text')).toEqual([
    'Last check',
    'Compromised',
    '2 need changing',
    'Generate'
  ])
})

test('draws the status color of each theme', async () => {
  const { light, dark } = await drawSnapshot('compromised')

  expect(listPropValues(light, 'color')).toContain(lightColors.danger)
  expect(listPropValues(dark, 'color')).toContain(darkColors.danger)
})

test.each([
  ['locked', ['leaklight://settings/widgets']],
  ['empty', ['leaklight://check', 'leaklight://generate']],
  ['safe', ['leaklight://history', 'leaklight://generate']]
] as const)('links the status %p to %p', async (status, expectedUris) => {
  const { light } = await drawSnapshot(status)

  expect(listPropValues(light, 'clickActionData')).toEqual(
    expectedUris.map((uri) => ({ uri }))
  )
})

test('draws a widget that is added while the app is closed', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')
  registerAndroidWidgetTask(async () => snapshot)
  const runTask = registerHeadlessTask.mock.lastCall![1]()

  await runTask({ ...widgetInfo, widgetAction: 'WIDGET_ADDED' })

  expect(
    listPropValues(drawWidgetById.mock.lastCall[0].dark, 'text')
  ).toContain('Compromised')
})
