import { createORPCClient } from '@orpc/client'
import type { ContractRouterClient } from '@orpc/contract'
import {
  RequestValidationPlugin,
  ResponseValidationPlugin
} from '@orpc/contract/plugins'
import { OpenAPILink } from '@orpc/openapi-client/fetch'
import { fetchWithRetry, type Fetch } from './fetchWithRetry'
import { contract } from './generated/orpc.gen'

export type ApiClient = ContractRouterClient<typeof contract>

type ApiClientOptions = { baseUrl: string; fetch: Fetch }

export function createApiClient({
  baseUrl,
  fetch
}: ApiClientOptions): ApiClient {
  const link = new OpenAPILink(contract, {
    url: baseUrl,
    // Request validation stops a full hash from being sent as `prefix`.
    // Response validation rejects a captive portal's HTML page.
    plugins: [
      new RequestValidationPlugin(contract),
      new ResponseValidationPlugin(contract)
    ],
    fetch: async (request, _init, _options, [operationId]) => {
      const response = await fetchWithRetry(fetch, request)
      // oRPC accepts any status below 400, so a 204 or 206 would otherwise
      // pass as a range without the password's suffix.
      const expectedStatus = operationId === 'joinWaitlist' ? 204 : 200
      if (response.status !== expectedStatus) {
        throw new Error(
          `${operationId} must return status ${expectedStatus}, got ${response.status}`
        )
      }
      return response
    }
  })
  return createORPCClient(link)
}
