import type { Billing } from '../../src/services/billing'
import type { NotificationPermission } from '../../src/services/notifications'
import type { Storage } from '../../src/services/storage'
import type { Seed } from '../stand-ins/sampleRecords'
import type { Step } from './steps'

/** One state of the real app, reached through stand-ins and user input. */
export type Scenario = {
  id: string
  /** Visible once the state is reached. */
  expectedText: string
  seeds?: Seed[]
  steps?: Step[]
  /** Replaces every response of the sample API. */
  createResponse?: () => Promise<Response>
  billing?: Partial<Billing>
  storage?: Partial<Storage>
  permission?: NotificationPermission
  isOffline?: boolean
}

export function simulateStall(): Promise<never> {
  return new Promise(() => undefined)
}

export function simulateFailure(): Promise<never> {
  return Promise.reject(new Error('simulated failure'))
}
