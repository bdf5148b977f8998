import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, Row } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import {
  getCharacterType,
  getSpokenName,
  spellCharacter
} from '../../lib/generator/spelling'
import { radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { useIsNarrow } from '../../theme/useIsNarrow'
import { getCharacterColor } from './characterColors'

// The longest name, "exclamation", fits half of a 320 dp screen at this scale.
const MAX_CELL_FONT_SCALE = 1.7

export function SpellingGrid({ password }: { password: string }): ReactNode {
  const regularColumnCount = useIsNarrow() ? 3 : 4
  const columnCount = useIsLargeText() ? 2 : regularColumnCount
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const

  return (
    <Row wrap role="list" style={styles.grid}>
      {Array.from(password, (character, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={`${index + 1}: ${spellCharacter(character)}`}
          style={[styles.gridItem, { width }]}
        >
          <CharacterCell character={character} position={index + 1} />
        </View>
      ))}
    </Row>
  )
}

function CharacterCell({
  character,
  position
}: {
  character: string
  position: number
}): ReactNode {
  const backgroundColor = useColors().background
  const isUppercase = getCharacterType(character) === 'uppercase'
  const name = getSpokenName(character)

  return (
    <Column align="center" style={[styles.cell, { backgroundColor }]}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {isUppercase ? `${position} · capital` : position}
      </Text>
      <Text
        variant="mono"
        color={getCharacterColor(character)}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.character}
      >
        {character}
      </Text>
      <Text
        variant={isUppercase ? 'captionBold' : 'caption'}
        color={isUppercase ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {isUppercase ? name.toUpperCase() : name}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  gridItem: { padding: spacing.xs },
  cell: { borderRadius: radii.tile, paddingVertical: spacing.sm },
  character: { fontSize: 34, lineHeight: 48 }
})
