import type { Services } from '../services/services'
import type { Stores } from '../stores/createStores'

export type AppContext = { services: Services; stores: Stores }
