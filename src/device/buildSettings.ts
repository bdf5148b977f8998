import { z } from 'zod'

export type BuildSettings = { apiUrl: string; supportAddress: string }

/**
 * Throws an error that names each invalid environment variable and its value.
 * `allowHttp` defaults to true in a debug build only. metro.config.js loads this
 * module in Node, so it must not import React Native.
 */
export function parseBuildSettings(
  values: Record<keyof BuildSettings, string | undefined>,
  { allowHttp }: { allowHttp: boolean } = { allowHttp: __DEV__ }
): BuildSettings {
  const apiUrlError = `LEAKLIGHT_API_URL must be an ${allowHttp ? 'http:// or ' : ''}https:// URL without credentials, query or fragment, got ${JSON.stringify(values.apiUrl)}`
  const supportAddressError = `LEAKLIGHT_SUPPORT_ADDRESS must be an email address, got ${JSON.stringify(values.supportAddress)}`
  const apiUrlPattern = allowHttp
    ? /^https?:\/\/[^@?#]+$/i
    : /^https:\/\/[^@?#]+$/i

  const result = z
    .object({
      apiUrl: z
        .url({ error: apiUrlError, abort: true })
        .regex(apiUrlPattern, apiUrlError),
      supportAddress: z
        .string(supportAddressError)
        .trim()
        .pipe(z.email(supportAddressError))
    })
    .safeParse(values)

  if (!result.success) {
    throw new Error(
      result.error.issues.map(({ message }) => message).join('\n')
    )
  }
  return result.data
}
