import { execFileSync, execSync } from 'node:child_process'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'

function readGeneratedFiles(): Map<string, string> {
  const paths = execFileSync(
    'git',
    [
      'ls-files',
      '--cached',
      '--others',
      '--exclude-standard',
      '*/generated/*',
      '*.gen.go'
    ],
    { encoding: 'utf8' }
  )
  return new Map(
    paths
      .split('\n')
      .filter(existsSync)
      .map((path) => [path, readFileSync(path, 'utf8')])
  )
}

const originalFiles = readGeneratedFiles()
execSync('npm run --silent generate', { stdio: 'inherit' })
const regeneratedFiles = readGeneratedFiles()

for (const path of new Set([
  ...originalFiles.keys(),
  ...regeneratedFiles.keys()
])) {
  const originalContent = originalFiles.get(path)
  if (originalContent === regeneratedFiles.get(path)) continue

  // A check leaves the work tree as it found it.
  if (originalContent === undefined) rmSync(path)
  else writeFileSync(path, originalContent)
  console.error(`${path} is out of date. Run: npm run generate`)
  process.exitCode = 1
}
