import MailCheck from 'lucide-react-native/icons/mail-check'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import type { ReactNode } from 'react'
import { Card } from '../../../components/ui/Card'
import { FadeInView } from '../../../components/ui/FadeInView'
import { IconTile } from '../../../components/ui/IconTile'
import { AdaptiveRow, Column } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import { useAnnouncement } from '../../../components/ui/useAnnouncement'
import { describePasswordExposure } from '../../../lib/email/breaches'
import { formatBreachCount } from '../../../lib/numbers'
import type { EmailResult } from '../../../stores/transient/lookupResults'
import { MonitorAction } from './MonitorAction'

export function EmailResultCard({
  result
}: {
  result: EmailResult
}): ReactNode {
  const { breaches } = result
  const isBreached = breaches.length > 0
  const color = isBreached ? 'danger' : 'primary'
  const headline = isBreached
    ? `Found in ${formatBreachCount(breaches.length)}`
    : 'None found'
  useAnnouncement(headline)

  return (
    <FadeInView>
      <Card tint={color}>
        <AdaptiveRow gap="md">
          <IconTile icon={isBreached ? MailWarning : MailCheck} color={color} />
          <Column fill>
            <Text role="heading" variant="heading" color={color}>
              {headline}
            </Text>
            <Text variant="small">
              {isBreached
                ? describePasswordExposure(breaches)
                : 'It is not in any breach we know of.'}
            </Text>
          </Column>
        </AdaptiveRow>
        <MonitorAction result={result} />
      </Card>
    </FadeInView>
  )
}
