import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../../../components/ui/Text'
import { Touchable } from '../../../components/ui/Touchable'
import { useAppContext } from '../../../providers/AppContextProvider'
import { sizes, spacing } from '../../../theme/tokens'

const DATA_SOURCE_URL = 'https://haveibeenpwned.com'

/** The data's CC BY 4.0 license requires this linked credit. */
export function DataCredit(): ReactNode {
  const { links } = useAppContext().services
  return (
    <Touchable
      role="link"
      aria-label="Breach data from Have I Been Pwned"
      onPress={() => links.openUrl(DATA_SOURCE_URL)}
      style={styles.link}
    >
      <Text variant="caption" color="textSecondary" align="center">
        Breach data from{' '}
        <Text variant="caption" color="primary" style={styles.sourceName}>
          Have I Been Pwned
        </Text>
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The touch target takes the place of the gaps around it.
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md
  },
  sourceName: { textDecorationLine: 'underline' }
})
