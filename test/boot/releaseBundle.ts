import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'

export const PLATFORMS = ['ios', 'android'] as const
export type Platform = (typeof PLATFORMS)[number]

export const PROJECT_ROOT = path.join(__dirname, '../..')
export const API_URL = 'https://api.leaklight.test'

export function getBundlePath(platform: Platform) {
  return path.join(PROJECT_ROOT, 'out/bundles', `${platform}.bundle`)
}

/** Passes the options that the Xcode and Gradle release builds pass. */
export async function buildBundle(platform: Platform, apiUrl = API_URL) {
  const bundlePath = getBundlePath(platform)
  await promisify(execFile)(
    path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`
    ],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        LEAKLIGHT_API_URL: apiUrl,
        LEAKLIGHT_SUPPORT_ADDRESS: 'support@leaklight.test'
      }
    }
  )
}
