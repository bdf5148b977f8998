import { readdirSync } from 'node:fs'
import { dependencies } from '../../package.json'
import { resolvePath, runReactNativeCli } from './projectFiles'

const config = JSON.parse(runReactNativeCli('config'))

function listLibrariesWithEntry(pattern: RegExp) {
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) =>
      readdirSync(resolvePath('node_modules', name)).some((entry) =>
        pattern.test(entry)
      )
    )
}

test('the CLI finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { applicationId: 'app.leaklight', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Leaklight\./) } }
  })
})

test.each(listLibrariesWithEntry(/^android$/))(
  '%s is linked on Android',
  (name) => {
    expect(config.dependencies[name].platforms.android.packageInstance).toMatch(
      /^new \w+\(/
    )
  }
)

test.each(listLibrariesWithEntry(/\.podspec$/))(
  '%s is linked on iOS',
  (name) => {
    expect(config.dependencies[name].platforms.ios.podspecPath).toContain(name)
  }
)
