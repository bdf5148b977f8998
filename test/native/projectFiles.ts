import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { XMLParser } from 'fast-xml-parser'

export const ANDROID_MAIN = 'android/app/src/main'
export const IOS_SOURCE_DIRECTORIES = [
  'ios/Leaklight',
  'ios/LeaklightWidgets',
  'ios/Shared'
]

export function resolvePath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments)
}

export function readText(...segments: string[]) {
  return readFileSync(resolvePath(...segments), 'utf8')
}

/** Throws if the file is not well-formed. */
export function readXml(...segments: string[]) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: ''
  })
  return parser.parse(readText(...segments), true)
}

/** Lists the files under each directory, recursively and without hidden ones. */
export function listFiles(...directories: string[]) {
  return directories
    .flatMap((directory) =>
      readdirSync(resolvePath(directory), {
        encoding: 'utf8',
        recursive: true
      }).map((entry) => path.join(directory, entry))
    )
    .filter((filePath) => !path.basename(filePath).startsWith('.'))
    .filter((filePath) => statSync(resolvePath(filePath)).isFile())
}

export function runReactNativeCli(...cliArguments: string[]) {
  return execFileSync(
    resolvePath('node_modules/.bin/react-native'),
    cliArguments,
    {
      cwd: resolvePath(),
      encoding: 'utf8',
      stdio: 'pipe'
    }
  )
}
