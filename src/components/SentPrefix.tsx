import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii } from '../theme/tokens'
import { useColors } from '../theme/useColors'
import { Chip } from './ui/Chip'
import { Row } from './ui/Layout'

const SUFFIX_LENGTH = 35

/** Shows a hash as its `prefix` and one dot for each character not sent. */
export function SentPrefix({ prefix }: { prefix: string }): ReactNode {
  const backgroundColor = useColors().textSecondary
  return (
    <Row gap="sm">
      <Chip variant="mono" color="primary" label={prefix} />
      <Row fill aria-hidden justify="space-between">
        {Array.from({ length: SUFFIX_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor }]} />
        ))}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  dot: {
    flexShrink: 1,
    width: 3,
    marginRight: 1,
    height: 3,
    borderRadius: radii.pill
  }
})
