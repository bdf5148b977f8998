import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  buildBundle,
  getBundlePath,
  PLATFORMS,
  PROJECT_ROOT
} from './releaseBundle'

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)
// hermes-compiler ships no binary for Linux on Arm.
const describeWithHermesc =
  process.platform === 'linux' && process.arch !== 'x64'
    ? describe.skip
    : describe

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  const bundlePath = getBundlePath(platform)

  test('contains nothing from dev/ or test/', () => {
    const sourceMap: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8')
    )

    const topLevelNames = sourceMap.sources
      .filter((source) => path.isAbsolute(source))
      .map((source) => path.relative(PROJECT_ROOT, source).split(path.sep)[0])

    expect(new Set(topLevelNames)).toEqual(
      new Set(['app.json', 'index.js', 'node_modules', 'src'])
    )
  })

  describeWithHermesc('hermesc', () => {
    test('compiles it to bytecode', () => {
      const { status, stderr } = spawnSync(
        HERMESC_PATH,
        ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
        { encoding: 'utf8' }
      )

      expect({ status, stderr }).toEqual({ status: 0, stderr: '' })
    })
  })
})

test.each(['', 'http://api.leaklight.test'])(
  'release bundling fails for the API URL %p',
  async (apiUrl) => {
    await expect(buildBundle('android', apiUrl)).rejects.toThrow(
      'LEAKLIGHT_API_URL must be an https:// URL'
    )
  }
)
