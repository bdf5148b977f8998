import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import type { ReactNode } from 'react'
import {
  describeStrength,
  getStrengthColor
} from '../../../components/statusAppearance'
import { StrengthGauge } from '../../../components/StrengthGauge'
import { Card } from '../../../components/ui/Card'
import { Icon } from '../../../components/ui/Icon'
import { AdaptiveRow, Column, Row } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import type { CheckStatus } from '../../../lib/history/historyEntry'
import { isCommonPassword } from '../../../lib/strength/commonPasswords'
import { evaluateStrength } from '../../../lib/strength/evaluateStrength'

const BREACHED_ADVICE = 'A leaked password is unsafe, whatever its score.'

type StrengthCardProps = { password: string; status?: CheckStatus }

export function StrengthCard({
  password,
  status
}: StrengthCardProps): ReactNode {
  const { score, checks, advice } = evaluateStrength(password)
  const color = getStrengthColor(score, status)
  // Advice such as "Add a symbol" would suggest keeping a leaked password.
  const isAdviceReplaced =
    status === 'compromised' && !isCommonPassword(password)

  return (
    <Card>
      <AdaptiveRow gap="lg">
        <StrengthGauge size="large" score={score} color={color} />
        <Column fill accessible>
          <Text variant="label" color="textSecondary">
            Strength
          </Text>
          <Text variant="heading" color={color}>
            {describeStrength(score, status)}
          </Text>
          <Text variant="small" color="textSecondary">
            {isAdviceReplaced ? BREACHED_ADVICE : advice}
          </Text>
        </Column>
      </AdaptiveRow>
      <Column role="list" gap="sm">
        {checks.map(({ label, passed }) => (
          <Row
            key={label}
            accessible
            role="listitem"
            aria-label={`${passed ? 'Passed' : 'Failed'}: ${label}`}
            gap="sm"
          >
            <Icon
              icon={passed ? CircleCheck : CircleX}
              color={passed ? 'primary' : 'danger'}
              size={18}
            />
            <Text variant="small" color={passed ? 'textSecondary' : 'text'}>
              {label}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  )
}
