import {
  getCharacterType,
  type CharacterType
} from '../../lib/generator/spelling'
import type { ColorName } from '../../theme/tokens'

const CHARACTER_COLORS: Record<CharacterType, ColorName> = {
  lowercase: 'text',
  uppercase: 'text',
  digit: 'info',
  symbol: 'warning'
}

export function getCharacterColor(character: string): ColorName {
  return CHARACTER_COLORS[getCharacterType(character)]
}
