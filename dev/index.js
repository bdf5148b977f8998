import '../src/device/polyfills'
import { parseBuildSettings } from '../src/device/buildSettings'
import { createDeviceServices } from '../src/device/createDeviceServices'
import { registerApp } from '../src/device/registerApp'
import { DEV_API_URL, DEV_SUPPORT_ADDRESS } from './devSettings'
import { SampleDataFrame } from './SampleDataFrame'
import { createFakeBilling } from './stand-ins/fakeBilling'
import { createMemoryStorage } from './stand-ins/memoryStorage'

const buildSettings = parseBuildSettings({
  apiUrl: process.env.LEAKLIGHT_API_URL || DEV_API_URL,
  supportAddress: process.env.LEAKLIGHT_SUPPORT_ADDRESS || DEV_SUPPORT_ADDRESS
})

registerApp(
  {
    ...createDeviceServices(buildSettings),
    billing: createFakeBilling(createMemoryStorage())
  },
  SampleDataFrame
)
