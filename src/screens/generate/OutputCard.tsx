import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { getStrengthColor } from '../../components/statusAppearance'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { IconButton } from '../../components/ui/IconButton'
import { AdaptiveRow, Row } from '../../components/ui/Layout'
import { ProportionBar } from '../../components/ui/ProportionBar'
import { Text } from '../../components/ui/Text'
import { useSheetControls } from '../../components/ui/useSheetControls'
import { formatQuantity } from '../../lib/numbers'
import { evaluateStrength } from '../../lib/strength/evaluateStrength'
import { getStrengthLabel, MAX_SCORE } from '../../lib/strength/strengthScore'
import { showPasswordForm } from '../../operations/checkTab'
import { copyPassword } from '../../operations/copyPassword'
import { useAppContext } from '../../providers/AppContextProvider'
import { spacing } from '../../theme/tokens'
import { useIsNarrow } from '../../theme/useIsNarrow'
import { PasswordOutput } from './PasswordOutput'
import { SpellingSheet } from './SpellingSheet'

type OutputCardProps = {
  password: string
  entropyBits: number
  onRegenerate: () => void
}

/** Its height does not depend on `password`, so the slider under it is still. */
export function OutputCard({
  password,
  entropyBits,
  onRegenerate
}: OutputCardProps): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation()
  const isNarrow = useIsNarrow()
  const [spellingSheet, openSpellingSheet] = useSheetControls()
  const { score } = evaluateStrength(password)
  const color = getStrengthColor(score)
  const entropyText = formatQuantity(entropyBits, 'bit')

  function openInCheckTab(): void {
    showPasswordForm(context, password)
    navigation.navigate('Check')
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.outputRow}>
        <PasswordOutput password={password} />
        <IconButton
          icon={Maximize2}
          label="Spell it out"
          onPress={openSpellingSheet}
        />
      </Row>
      <ProportionBar
        segments={[
          { color, value: score },
          { color: 'border', value: MAX_SCORE - score }
        ]}
      />
      <AdaptiveRow justify="space-between">
        <Text variant="smallMedium" color={color} numberOfLines={1}>
          {getStrengthLabel(score)} · {score}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {isNarrow ? entropyText : `${entropyText} of randomness`}
        </Text>
      </AdaptiveRow>
      <Row wrap gap="sm">
        <Button
          variant="tinted"
          size="compact"
          icon={RefreshCw}
          label="Regenerate"
          onPress={onRegenerate}
          style={styles.button}
        />
        <Button
          variant="tinted"
          size="compact"
          icon={ShieldCheck}
          label="Check"
          onPress={openInCheckTab}
          style={styles.button}
        />
        <Button
          size="compact"
          icon={Copy}
          label="Copy"
          onPress={() => copyPassword(context, password)}
          style={styles.button}
        />
      </Row>
      <SpellingSheet {...spellingSheet} password={password} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  outputRow: { marginRight: -spacing.md },
  button: { flexGrow: 1 }
})
