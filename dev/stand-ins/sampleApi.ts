import type { BreachRecord } from '../../src/api/generated'
import type { Clock } from '../../src/services/clock'

export const SAMPLE_BREACHES: BreachRecord[] = [
  {
    name: 'ExamplePhotos',
    title: 'Example Photos',
    breachDate: '2013-10-04',
    dataClasses: ['Email addresses', 'Passwords', 'Usernames']
  },
  {
    name: 'SampleCloud',
    title: 'Sample Cloud',
    breachDate: '2021-07-01',
    dataClasses: ['Email addresses', 'Passwords']
  }
]

const PASSWORD_RANGE = [
  '003D68EB55068C33ACE09247EE4C639306B:3',
  '1E4C9B93F3F0682250B6CF8331B7EE68FD8:3861493'
].join('\r\n')

export function createTextResponse(
  body: string,
  init: ResponseInit = {}
): Response {
  return new Response(body, {
    headers: { 'Content-Type': 'text/plain' },
    ...init
  })
}

/** Stands in for the server. Only "password" is in its corpus. */
export function createSampleResponse(request: Request, clock: Clock): Response {
  switch (new URL(request.url).pathname) {
    case '/email/breaches':
      return Response.json(SAMPLE_BREACHES)
    case '/waitlist':
      return new Response(null, { status: 204 })
    case '/entitlement/verify':
      return Response.json({
        isPro: true,
        productId: 'pro',
        verifiedAt: clock.getCurrentTime().toISOString()
      })
    case '/range/5BAA6':
      return createTextResponse(PASSWORD_RANGE)
    default:
      return createTextResponse('')
  }
}
