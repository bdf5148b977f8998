import { createTextResponse } from '../../dev/stand-ins/sampleApi'
import { createApiClient } from './createApiClient'

function requestRange(fetch, prefix = '5BAA6') {
  return createApiClient({ baseUrl: 'https://api.test', fetch }).getRange({
    params: { prefix }
  })
}

test('returns an empty text body as an empty range', async () => {
  await expect(requestRange(async () => createTextResponse(''))).resolves.toBe(
    ''
  )
})

test('does not send a full hash as the prefix', async () => {
  const fetch = jest.fn()

  await expect(
    requestRange(fetch, '5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8')
  ).rejects.toThrow('Input validation failed')
  expect(fetch).not.toHaveBeenCalled()
})

test.each([202, 204, 206, 304, 404, 500, 503])(
  'rejects status %i',
  async (status) => {
    const fetch = async () => createTextResponse(null, { status })

    await expect(requestRange(fetch)).rejects.toThrow(/status/)
  }
)

test('rejects an HTML page with status 200', async () => {
  const fetch = async () =>
    new Response('<html>', { headers: { 'Content-Type': 'text/html' } })
  const api = createApiClient({ baseUrl: 'https://api.test', fetch })

  await expect(
    api.listEmailBreaches({ body: { address: 'a@example.com' } })
  ).rejects.toThrow(/schema|validation/)
})
