import path from 'node:path'
import { name as appName } from '../../app.json'
import { darkColors, lightColors } from '../../src/theme/tokens'
import { listSourceFiles, readPlist } from './iosFiles'
import { listFiles, readText, readXml } from './projectFiles'

const appDelegate = readText('ios/Leaklight/AppDelegate.swift')

test.each(listSourceFiles(/\.(plist|entitlements|xcprivacy|storyboard)$/))(
  '%s is well-formed',
  (filePath) => {
    expect(() => readXml(filePath)).not.toThrow()
  }
)

test('the app delegate starts the component that the app registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`)
})

test('the storage directory is excluded from backups', () => {
  expect(appDelegate).toContain(
    'createDirectoryExcludedFromBackup(at: .applicationSupportDirectory)'
  )
})

test('WidgetStore uses the App Group of the entitlements', () => {
  const appGroup = readText('ios/Shared/WidgetStore.swift').match(
    /group\.[\w.]+/
  )?.[0]

  expect(readPlist('ios/Shared/AppGroup.entitlements')).toEqual({
    'com.apple.security.application-groups': [appGroup]
  })
})

describe('Info.plist', () => {
  const info = readPlist('ios/Leaklight/Info.plist')

  test('registers every font in assets/fonts', () => {
    expect(info.UIAppFonts).toEqual(
      listFiles('assets/fonts')
        .map((fontPath) => path.basename(fontPath))
        .sort()
    )
  })

  test('registers the leaklight:// scheme', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['leaklight'] }
    ])
  })

  test('permits the background refresh task', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch']
    })
  })

  test('has no exception to App Transport Security', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity')
  })

  test('asks for no protected resource', () => {
    expect(Object.keys(info).join()).not.toContain('UsageDescription')
  })
})

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Leaklight/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: []
  })
})

test.each(listSourceFiles(/(appiconset|imageset)\/Contents\.json$/))(
  '%s names exactly the images beside it',
  (contentsPath) => {
    const directory = path.dirname(contentsPath)
    const images: { filename: string }[] = JSON.parse(
      readText(contentsPath)
    ).images

    expect(
      images.map(({ filename }) => path.join(directory, filename)).sort()
    ).toEqual(listSourceFiles(/\.png$/, [directory]).sort())
  }
)

test.each([
  ['ThemeBackground', 'background'],
  ['ThemeDanger', 'danger'],
  ['ThemePrimary', 'primary'],
  ['ThemeSurface', 'surface'],
  ['ThemeText', 'text'],
  ['ThemeTextSecondary', 'textSecondary']
] as const)(
  'the color %s equals the theme token %s',
  (assetName, tokenName) => {
    const colors: { color: { components: Record<string, string> } }[] =
      JSON.parse(
        readText(
          `ios/Shared/Colors.xcassets/${assetName}.colorset/Contents.json`
        )
      ).colors

    const hexColors = colors.map(
      ({
        color: {
          components: { red, green, blue }
        }
      }) => `#${red}${green}${blue}`.replaceAll('0x', '')
    )

    expect(hexColors).toEqual([lightColors[tokenName], darkColors[tokenName]])
  }
)
