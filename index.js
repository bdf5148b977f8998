import './src/device/disableConsole'
import './src/device/polyfills'
import { parseBuildSettings } from './src/device/buildSettings'
import { createDeviceServices } from './src/device/createDeviceServices'
import { registerApp } from './src/device/registerApp'

const buildSettings = parseBuildSettings({
  apiUrl: process.env.LEAKLIGHT_API_URL,
  supportAddress: process.env.LEAKLIGHT_SUPPORT_ADDRESS
})

registerApp(createDeviceServices(buildSettings))
