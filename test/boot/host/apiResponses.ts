import { API_URL } from '../releaseBundle'

const PASSWORD_RANGE = [
  '003D68EB55068C33ACE09247EE4C639306B:3',
  '1E4C9B93F3F0682250B6CF8331B7EE68FD8:3861493',
  'FFFF0000000000000000000000000000000:0'
].join('\r\n')

function buildJsonResponse(value: unknown) {
  return {
    status: 200,
    contentType: 'application/json',
    body: JSON.stringify(value)
  }
}

export function getApiResponse(url: string) {
  switch (url) {
    case `${API_URL}/range/5BAA6`:
      return { status: 200, contentType: 'text/plain', body: PASSWORD_RANGE }
    case `${API_URL}/email/breaches`:
      return buildJsonResponse([
        {
          name: 'Adobe',
          title: 'Adobe',
          breachDate: '2013-10-04',
          dataClasses: ['Passwords']
        }
      ])
    case `${API_URL}/entitlement/verify`:
      return buildJsonResponse({
        isPro: true,
        productId: 'pro',
        verifiedAt: new Date().toISOString()
      })
    default:
      return { status: 404, contentType: 'text/plain', body: '' }
  }
}
