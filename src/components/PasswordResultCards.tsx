import { useNavigation } from '@react-navigation/native'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { formatBreachCount } from '../lib/numbers'
import { splitHash } from '../lib/range/passwordHash'
import type { PasswordResult } from '../stores/transient/lookupResults'
import { spacing } from '../theme/tokens'
import { SentPrefix } from './SentPrefix'
import { STATUS_APPEARANCES } from './statusAppearance'
import { Button } from './ui/Button'
import { Card } from './ui/Card'
import { FadeInView } from './ui/FadeInView'
import { IconTile } from './ui/IconTile'
import { Text } from './ui/Text'
import { useAnnouncement } from './ui/useAnnouncement'

export function PasswordResultCards({
  result
}: {
  result: PasswordResult
}): ReactNode {
  const navigation = useNavigation()
  const { icon, color } = STATUS_APPEARANCES[result.status]
  const isCompromised = result.status === 'compromised'
  const headline = isCompromised
    ? `Found in ${formatBreachCount(result.breachCount)}`
    : 'Not found'
  useAnnouncement(headline)

  return (
    <FadeInView style={styles.cards}>
      <Card tint={color}>
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="heading" color={color}>
          {headline}
        </Text>
        <Text variant="small">
          {isCompromised
            ? 'That counts every time it appears in leaked data. Change it wherever you use it.'
            : 'It is not in any breach we know of. Use it for one account only.'}
        </Text>
        <Button
          variant={isCompromised ? 'filled' : 'surface'}
          icon={WandSparkles}
          label="Generate a safe password"
          onPress={() => navigation.navigate('Generate')}
        />
      </Card>
      <Card>
        <Text role="heading" variant="label" color="textSecondary">
          What left your phone
        </Text>
        <SentPrefix prefix={splitHash(result.hashHex).prefix} />
        <Text variant="small" color="textSecondary">
          Only these 5 characters of its fingerprint. The match was made on this
          phone.
        </Text>
      </Card>
    </FadeInView>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } })
