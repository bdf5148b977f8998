export type Fetch = (request: Request, init: RequestInit) => Promise<Response>

const TIMEOUT_MS = 10_000
const DEFAULT_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 10_000

/** Sends `request` with a timeout, and once more after a 429. */
export async function fetchWithRetry(
  fetch: Fetch,
  request: Request
): Promise<Response> {
  const response = await fetchWithTimeout(fetch, request)
  if (response.status !== 429) return response

  const retryDelayMs = getRetryDelayMs(response)
  if (retryDelayMs > MAX_RETRY_DELAY_MS) return response

  await new Promise<void>((resolve) => setTimeout(resolve, retryDelayMs))
  return fetchWithTimeout(fetch, request)
}

async function fetchWithTimeout(
  fetch: Fetch,
  request: Request
): Promise<Response> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(request.clone(), {
      signal: controller.signal,
      credentials: 'omit'
    })
    // The body is read here so that the timeout covers a stalled download.
    await response.clone().blob()
    return response
  } finally {
    clearTimeout(timer)
  }
}

function getRetryDelayMs(response: Response): number {
  const seconds = Number.parseInt(response.headers.get('Retry-After') ?? '', 10)
  return Number.isNaN(seconds) ? DEFAULT_RETRY_DELAY_MS : seconds * 1000
}
