import { existsSync } from 'node:fs'
import path from 'node:path'
import {
  type PBXResourcesBuildPhase,
  type PBXSourcesBuildPhase,
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  type PBXProject,
  XcodeProject
} from '@bacons/xcode'
import { version } from '../../package.json'
import { listSourceFiles, readPlist } from './iosFiles'
import { resolvePath } from './projectFiles'

const project = XcodeProject.open(
  resolvePath('ios/Leaklight.xcodeproj/project.pbxproj')
)

function getTarget(name: string) {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name
  )
  if (!PBXNativeTarget.is(target)) throw new Error(`no target named ${name}`)
  return target
}

function listPhasePaths(phase: PBXSourcesBuildPhase | PBXResourcesBuildPhase) {
  return phase.props.files
    .map(({ props }) => props.fileRef)
    .filter(PBXFileReference.is)
    .map((fileReference) =>
      path.relative(resolvePath(), fileReference.getRealPath())
    )
    .sort()
}

function listBuildSettings(owner: PBXNativeTarget | PBXProject) {
  const { buildConfigurations } = owner.props.buildConfigurationList.props
  return buildConfigurations.map(({ props }) => props.buildSettings)
}

describe.each([
  ['Leaklight', 'app.leaklight'],
  ['LeaklightWidgets', 'app.leaklight.widgets']
])('the target %s', (name, bundleIdentifier) => {
  const target = getTarget(name)
  const resourcePaths = listPhasePaths(target.getResourcesBuildPhase())

  test('compiles exactly its own and the shared source files', () => {
    const expectedPaths = listSourceFiles(/\.(swift|mm)$/, [
      `ios/${name}`,
      'ios/Shared'
    ])

    expect(listPhasePaths(target.getSourcesBuildPhase())).toEqual(
      expectedPaths.sort()
    )
  })

  test.each(resourcePaths)('has its resource %s', (resourcePath) => {
    expect(existsSync(resolvePath(resourcePath))).toBe(true)
  })

  test('registers exactly the fonts that it bundles', () => {
    const bundledFonts = resourcePaths
      .filter((resourcePath) => resourcePath.endsWith('.ttf'))
      .map((resourcePath) => path.basename(resourcePath))

    expect(readPlist('ios', name, 'Info.plist').UIAppFonts).toEqual(
      bundledFonts
    )
  })

  test('has its identifier, Info.plist and App Group in both configurations', () => {
    const expectedSettings = {
      CODE_SIGN_ENTITLEMENTS: 'Shared/AppGroup.entitlements',
      INFOPLIST_FILE: `${name}/Info.plist`,
      PRODUCT_BUNDLE_IDENTIFIER: bundleIdentifier
    }

    expect(listBuildSettings(target)).toMatchObject([
      expectedSettings,
      expectedSettings
    ])
  })
})

test('the app embeds the widget extension', () => {
  const embeddedNames = getTarget('Leaklight')
    .props.buildPhases.filter(PBXCopyFilesBuildPhase.is)
    .flatMap(({ props }) => props.files)
    .map(({ props }) => props.fileRef?.props.path)

  expect(embeddedNames).toEqual(['LeaklightWidgets.appex'])
})

test('only the Debug configuration bundles the dev entry point', () => {
  const [debugSettings, releaseSettings] = listBuildSettings(
    getTarget('Leaklight')
  )

  expect(debugSettings).toHaveProperty('ENTRY_FILE', 'dev/index.js')
  expect(releaseSettings).not.toHaveProperty('ENTRY_FILE')
})

test('MARKETING_VERSION equals the version in package.json', () => {
  expect(listBuildSettings(project.rootObject)).toMatchObject([
    { MARKETING_VERSION: version },
    { MARKETING_VERSION: version }
  ])
})
