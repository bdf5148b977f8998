import { fetchWithRetry } from './fetchWithRetry'

const REQUEST = new Request('https://api.test/email/breaches', {
  method: 'POST',
  body: 'payload'
})

function createRateLimitedFetch(headers = {}) {
  return jest.fn(async () => new Response('', { status: 429, headers }))
}

test.each([
  [{ 'Retry-After': '5' }, 5000],
  [{ 'Retry-After': '10' }, 10_000],
  [{}, 2000]
])(
  'retries a 429 with headers %j after %i ms',
  async (headers, expectedDelayMs) => {
    const fetch = createRateLimitedFetch(headers)

    void fetchWithRetry(fetch, REQUEST)
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1)
    expect(fetch).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(1)
    expect(fetch).toHaveBeenCalledTimes(2)
  }
)

test('retries only once', async () => {
  const fetch = createRateLimitedFetch()

  void fetchWithRetry(fetch, REQUEST)
  await jest.runAllTimersAsync()

  expect(fetch).toHaveBeenCalledTimes(2)
})

test('returns the 429 immediately if Retry-After exceeds 10 seconds', async () => {
  const response = await fetchWithRetry(
    createRateLimitedFetch({ 'Retry-After': '11' }),
    REQUEST
  )

  expect(response.status).toBe(429)
})

test('sends the body again with the retry', async () => {
  const bodies = []
  async function fetch(request) {
    bodies.push(await request.text())
    return new Response('', { status: 429 })
  }

  void fetchWithRetry(fetch, REQUEST)
  await jest.advanceTimersByTimeAsync(2000)

  expect(bodies).toEqual(['payload', 'payload'])
})

test('aborts a request after 10 seconds', async () => {
  const fetch = jest.fn(() => new Promise(() => undefined))

  void fetchWithRetry(fetch, REQUEST)
  const { signal } = fetch.mock.calls[0][1]
  await jest.advanceTimersByTimeAsync(9999)
  expect(signal.aborted).toBe(false)
  await jest.advanceTimersByTimeAsync(1)
  expect(signal.aborted).toBe(true)
})

test('sends no cookies', async () => {
  const fetch = jest.fn(async () => new Response(''))

  await fetchWithRetry(fetch, REQUEST)

  expect(fetch.mock.calls[0][1].credentials).toBe('omit')
})
