import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidatePaths = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name))
  )
  const executablePath =
    process.env.CHROMIUM_PATH || candidatePaths.find(existsSync)
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`
    )
  }
  return executablePath
}
