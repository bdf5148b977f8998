import plist, { type PlistObject } from 'plist'
import { IOS_SOURCE_DIRECTORIES, listFiles, readText } from './projectFiles'

export function listSourceFiles(
  pattern: RegExp,
  directories = IOS_SOURCE_DIRECTORIES
) {
  return listFiles(...directories).filter((filePath) => pattern.test(filePath))
}

export function readPlist(...segments: string[]) {
  return plist.parse(readText(...segments)) as PlistObject
}
