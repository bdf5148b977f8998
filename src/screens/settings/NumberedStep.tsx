import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, Row } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { getTintColor, radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

type NumberedStepProps = {
  stepNumber: number
  isLast?: boolean
  children: ReactNode
}

/** One step of a list whose numbers are joined by a line. */
export function NumberedStep({
  stepNumber,
  isLast = false,
  children
}: NumberedStepProps): ReactNode {
  const colors = useColors()
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Column
          align="center"
          justify="center"
          style={[
            styles.badge,
            { backgroundColor: getTintColor(colors.primary) }
          ]}
        >
          <Text
            variant="captionBold"
            color="primary"
            maxFontSizeMultiplier={1.3}
          >
            {stepNumber}
          </Text>
        </Column>
        {!isLast && (
          <View
            style={[styles.connector, { backgroundColor: colors.border }]}
          />
        )}
      </Column>
      <Column fill gap="sm" style={!isLast && styles.content}>
        {children}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { width: 24, height: 24, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  content: { paddingBottom: spacing.lg }
})
