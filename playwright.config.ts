import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/findChromium'

// Apart from the ports of `npm run dev`, so that both can run at once.
const LISTEN_ADDRESS = '127.0.0.1:18080'
const PREVIEW_PORT = 15173

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'preview.ts' }
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() }
  },
  webServer: [
    {
      command: 'npm run dev:server',
      url: `http://${LISTEN_ADDRESS}/readyz`,
      // Empty values keep the sample data, whatever .env configures.
      env: {
        LISTEN_ADDRESS,
        RANGE_SOURCE_URL: '',
        BREACH_PROVIDER_URL: '',
        BREACH_PROVIDER_API_KEY: '',
        GOOGLE_PLAY_PACKAGE_NAME: '',
        GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: ''
      },
      timeout: 300_000
    },
    {
      command: `vite build --logLevel error && vite preview --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { LISTEN_ADDRESS },
      timeout: 300_000
    }
  ]
})
