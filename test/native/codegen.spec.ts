import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { codegenConfig } from '../../package.json'
import {
  ANDROID_MAIN,
  listFiles,
  readText,
  runReactNativeCli
} from './projectFiles'

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leaklight-codegen-'))

function readGeneratedFile(pathSuffix: string) {
  const filePath = listFiles(outputDirectory).find((candidate) =>
    candidate.endsWith(pathSuffix)
  )
  if (!filePath) throw new Error(`codegen did not write ${pathSuffix}`)
  return readText(filePath)
}

function collapseWhitespace(source: string) {
  return source.replace(/\s+/g, ' ')
}

beforeAll(() => {
  runReactNativeCli(
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`
  )
})
afterAll(() => rmSync(outputDirectory, { recursive: true }))

describe.each(Object.entries(codegenConfig.ios.modulesProvider))(
  'the iOS module %s',
  (moduleName, className) => {
    const protocolName = `Native${moduleName}Spec`
    const source = collapseWhitespace(readText(`ios/Leaklight/${className}.mm`))

    test('is registered with its class', () => {
      expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
        `@"${moduleName}": @"${className}"`
      )
      expect(source).toContain(
        `@interface ${className} : NSObject <${protocolName}>`
      )
    })

    test('implements exactly the generated methods', () => {
      const header = collapseWhitespace(
        readGeneratedFile('LeaklightSpecs/LeaklightSpecs.h')
      )
      const protocol = header.match(`@protocol ${protocolName} .*?@end`)?.[0]
      const signaturePattern = /- \(void\)[^;{]*\w/g

      expect(source.match(signaturePattern)).toEqual(
        protocol?.match(signaturePattern)
      )
    })
  }
)

test('the Android clipboard module overrides the generated method', () => {
  const source = readText(
    ANDROID_MAIN,
    'java/app/leaklight/PasswordClipboardModule.kt'
  )

  expect(
    readGeneratedFile('NativePasswordClipboardSpec.java').match(
      /abstract void .*;/g
    )
  ).toEqual(['abstract void copyPassword(String password, Promise promise);'])
  expect(source).toContain(
    'override fun copyPassword(password: String, promise: Promise)'
  )
})
