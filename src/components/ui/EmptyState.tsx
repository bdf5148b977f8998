import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { Button, type ButtonAction } from './Button'
import { IconTile } from './IconTile'
import { Column } from './Layout'
import { Text } from './Text'

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  description: string
  action: ButtonAction
}

export function EmptyState({
  icon,
  title,
  description,
  action
}: EmptyStateProps): ReactNode {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const ringStyle = [styles.ring, { borderColor: colors.border }]
  return (
    <Column
      fill
      gap="md"
      align="center"
      justify="center"
      style={styles.container}
    >
      {!isLargeText && (
        <View style={[ringStyle, styles.illustration]}>
          <View style={[ringStyle, { backgroundColor: colors.surface }]}>
            <IconTile icon={icon} size="large" />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.description}>
        {description}
      </Text>
      <Button style={styles.button} {...action} />
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 0, paddingVertical: spacing.sm },
  illustration: { marginBottom: spacing.sm },
  ring: { borderWidth: 1, borderRadius: radii.pill, padding: spacing.xxl },
  description: { maxWidth: 300 },
  button: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xxl
  }
})
