const preset = require('@react-native/jest-preset/jest-preset')

// A zone west of UTC with daylight saving exposes date and quiet-hour faults.
process.env.TZ = 'America/New_York'

const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@orpc',
  '@gorhom',
  '@tanstack',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation'
]

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/test/resolver.js',
    testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${untranspiledPackages.join('|')})/)`
    ]
  }))
}
