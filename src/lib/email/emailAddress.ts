import { zEmailAddress } from '../../api/generated/zod.gen'

// Contact cards and web pages add zero-width and direction marks to a copy.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu
const NON_ASCII_PATTERN = /[^\s!-~]/

type ParsedEmailAddress =
  | { isValid: true; address: string }
  | { isValid: false; message: string }

/** Normalizes `input` and validates it with the API's own schema. */
export function parseEmailAddress(input: string): ParsedEmailAddress {
  const address = input
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .trim()
    .toLowerCase()
  const message = findValidationMessage(address)
  return message ? { isValid: false, message } : { isValid: true, address }
}

function findValidationMessage(address: string): string | null {
  const { maxLength } = zEmailAddress
  if (maxLength !== null && address.length > maxLength) {
    return `An email address can have at most ${maxLength} characters.`
  }
  if (NON_ASCII_PATTERN.test(address)) {
    return 'Addresses with accents or non-Latin letters can’t be checked.'
  }
  if (!zEmailAddress.safeParse(address).success) {
    return 'Enter one full address, like me@example.com.'
  }
  return null
}
