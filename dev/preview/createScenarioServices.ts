import { createApiClient } from '../../src/api/createApiClient'
import type { Clock } from '../../src/services/clock'
import { createStores } from '../../src/stores/createStores'
import { createFakeNotifications } from '../../test/fakeNotifications'
import type { Scenario } from '../scenarios/scenario'
import { createFakeBilling } from '../stand-ins/fakeBilling'
import { createMemoryStorage } from '../stand-ins/memoryStorage'
import { createSampleResponse } from '../stand-ins/sampleApi'
import { SAMPLE_TIME } from '../stand-ins/sampleTime'
import {
  createPreviewServices,
  type PreviewServices
} from './createPreviewServices'

/** A scenario needs no server, and leaves the preview's stored data alone. */
export async function createScenarioServices(
  scenario: Scenario
): Promise<PreviewServices> {
  const clock: Clock = { getCurrentTime: () => SAMPLE_TIME }
  const notifications = createFakeNotifications(clock)
  notifications.system.setState({
    permission: scenario.permission ?? 'granted'
  })

  const storage = createMemoryStorage()
  const seededStores = createStores({ storage })
  for (const applySeed of scenario.seeds ?? []) await applySeed(seededStores)

  async function fetchResponse(request: Request): Promise<Response> {
    return scenario.createResponse?.() ?? createSampleResponse(request, clock)
  }

  const services = createPreviewServices()
  return {
    ...services,
    api: createApiClient({ baseUrl: location.origin, fetch: fetchResponse }),
    billing: {
      ...createFakeBilling(createMemoryStorage()),
      ...scenario.billing
    },
    clock,
    connectivity: {
      ...services.connectivity,
      isOnline: () => !scenario.isOffline
    },
    notifications,
    storage: { ...storage, ...scenario.storage }
  }
}
