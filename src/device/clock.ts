import type { Clock } from '../services/clock'

export const systemClock: Clock = {
  getCurrentTime: () => new Date()
}
