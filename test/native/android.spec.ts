import { existsSync } from 'node:fs'
import path from 'node:path'
import { name as appName } from '../../app.json'
import { dependencies, version } from '../../package.json'
import { darkColors, lightColors } from '../../src/theme/tokens'
import {
  ANDROID_MAIN,
  listFiles,
  readText,
  readXml,
  resolvePath
} from './projectFiles'

const MANIFEST_PATH = `${ANDROID_MAIN}/AndroidManifest.xml`
const SOURCE_DIRECTORY = `${ANDROID_MAIN}/java/app/leaklight`

const { application } = readXml(MANIFEST_PATH).manifest
const buildScript = readText('android/app/build.gradle')
const mainActivity = readText(SOURCE_DIRECTORY, 'MainActivity.kt')
const xmlPaths = listFiles(ANDROID_MAIN).filter((filePath) =>
  filePath.endsWith('.xml')
)

function listDefinedResources(filePath: string) {
  const [type] = path.basename(path.dirname(filePath)).split('-')
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`]
  const definitions = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g)
  return [...definitions].map(([, tag, name]) => `@${tag}/${name}`)
}

function listPermissions(manifestPath: string): Record<string, string>[] {
  return [readXml(manifestPath).manifest['uses-permission'] ?? []].flat()
}

test.each(xmlPaths)('%s is well-formed', (xmlPath) => {
  expect(() => readXml(xmlPath)).not.toThrow()
})

test('every referenced resource exists', () => {
  const definedResources = listFiles(
    `${ANDROID_MAIN}/res`,
    'node_modules/react-native-android-widget/android/src/main/res'
  ).flatMap(listDefinedResources)
  const referencedResources = xmlPaths.flatMap(
    (xmlPath) => readText(xmlPath).match(/@\w+\/\w+/g) ?? []
  )

  expect(definedResources).toEqual(
    expect.arrayContaining([
      ...referencedResources,
      '@drawable/ic_notification'
    ])
  )
})

test.each(
  [application, application.activity, application.receiver].map((component) =>
    component['android:name'].slice(1)
  )
)('the manifest class %s exists', (className) => {
  expect(readText(SOURCE_DIRECTORY, `${className}.kt`)).toContain(
    `class ${className} `
  )
})

test('the npm libraries add only permissions that the app uses', () => {
  const declarations = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(resolvePath(manifestPath)))
    .concat(MANIFEST_PATH)
    .flatMap(listPermissions)
  const mergedPermissions = new Set<string | undefined>()
  for (const { 'android:name': name, 'tools:node': rule } of declarations) {
    if (rule === 'remove') mergedPermissions.delete(name)
    else mergedPermissions.add(name)
  }

  expect([...mergedPermissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK'
  ])
})

test('backup is off', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules'
  })
})

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes all app data',
  (section) => {
    const rules = readXml(ANDROID_MAIN, 'res/xml/data_extraction_rules.xml')

    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        (domain) => ({ domain, path: '.' })
      )
    })
  }
)

test('cleartext traffic follows the placeholder that is false in release', () => {
  expect(application['android:usesCleartextTraffic']).toBe(
    '${usesCleartextTraffic}'
  )
  expect(buildScript).not.toContain('usesCleartextTraffic')
})

test('the window is excluded from screenshots', () => {
  expect(mainActivity).toContain(
    'window.addFlags(WindowManager.LayoutParams.FLAG_SECURE)'
  )
})

test('the release build is not signed with the debug key', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release'
  ])
})

test('the activity handles leaklight:// links', () => {
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { 'android:scheme': 'leaklight' } })
  )
})

test('the activity starts the component that the app registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`
  )
})

test('versionName equals the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`)
})

test('the packaged assets include the fonts', () => {
  const assetDirectory = buildScript.match(/assets\.srcDir "(.+)"/)?.[1] ?? ''

  expect(resolvePath('android/app', assetDirectory, 'fonts')).toBe(
    resolvePath('assets/fonts')
  )
})

test.each([
  ['values', lightColors],
  ['values-night', darkColors]
])('the colors in %s equal the theme tokens', (directory, colors) => {
  const { resources } = readXml(ANDROID_MAIN, 'res', directory, 'colors.xml')

  expect(resources.color).toEqual(
    expect.arrayContaining([
      { name: 'background', '#text': colors.background },
      { name: 'primary', '#text': colors.primary }
    ])
  )
})
