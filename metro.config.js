const { existsSync } = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const tsx = require('tsx/cjs/api')

const { parseBuildSettings } = tsx.require(
  './src/device/buildSettings.ts',
  __filename
)

// A variable that the environment already sets takes precedence over .env.
const envFilePath = path.join(__dirname, '.env')
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath)

const buildSettings = {
  apiUrl: process.env.LEAKLIGHT_API_URL,
  supportAddress: process.env.LEAKLIGHT_SUPPORT_ADDRESS
}

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the settings, so cached output is valid only for these values.
  cacheVersion: JSON.stringify(buildSettings),
  transformer: {
    getTransformOptions: (entryPoints, options, getDependencies) => {
      // Invalid settings fail the release bundling instead of the app's launch.
      if (!options.dev) parseBuildSettings(buildSettings, { allowHttp: false })
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies
      )
    }
  }
})
