import { sha1 } from 'js-sha1'

export const MAX_PASSWORD_LENGTH = 1024

const PREFIX_LENGTH = 5
const FINGERPRINT_LENGTH = 8

/** Returns the uppercase SHA-1 of `password`, with no trim or normalization. */
export function hashPassword(password: string): string {
  return sha1(password).toUpperCase()
}

/** Only `prefix` may leave the device. */
export function splitHash(hashHex: string): { prefix: string; suffix: string } {
  return {
    prefix: hashHex.slice(0, PREFIX_LENGTH),
    suffix: hashHex.slice(PREFIX_LENGTH)
  }
}

export function getFingerprint(hashHex: string): string {
  return hashHex.slice(0, FINGERPRINT_LENGTH)
}

export function isPasswordTooLong(password: string): boolean {
  // A code point has at most two UTF-16 units, so the first comparison rejects
  // a very large paste without iterating over it.
  return (
    password.length > 2 * MAX_PASSWORD_LENGTH ||
    Array.from(password).length > MAX_PASSWORD_LENGTH
  )
}
