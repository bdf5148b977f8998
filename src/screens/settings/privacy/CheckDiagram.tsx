import MoveLeft from 'lucide-react-native/icons/move-left'
import MoveRight from 'lucide-react-native/icons/move-right'
import Server from 'lucide-react-native/icons/server'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { SentPrefix } from '../../../components/SentPrefix'
import { Card } from '../../../components/ui/Card'
import { Icon } from '../../../components/ui/Icon'
import { IconTile } from '../../../components/ui/IconTile'
import { Column, Row } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import { hashPassword, splitHash } from '../../../lib/range/passwordHash'
import { NumberedStep } from '../NumberedStep'

const EXAMPLE_PASSWORD = 'password'

export function CheckDiagram(): ReactNode {
  const { prefix, suffix } = splitHash(hashPassword(EXAMPLE_PASSWORD))
  return (
    <Card>
      <Row
        accessible
        role="img"
        aria-label="Your phone sends 5 characters, and the server returns a list"
      >
        <IconTile icon={Smartphone} size="large" />
        <Column fill align="center">
          <Text variant="mono" color="primary" maxFontSizeMultiplier={1}>
            {prefix}
          </Text>
          <Icon icon={MoveRight} color="primary" />
          <Icon icon={MoveLeft} color="info" />
          <Text variant="smallMedium" color="info" maxFontSizeMultiplier={1}>
            Leaked list
          </Text>
        </Column>
        <IconTile icon={Server} size="large" color="info" />
      </Row>
      <Column>
        <NumberedStep stepNumber={1}>
          <Text variant="small">
            Your phone turns “{EXAMPLE_PASSWORD}” into a fingerprint, called a
            SHA-1 hash.
          </Text>
          <Text variant="mono" color="textSecondary">
            <Text variant="mono" color="primary">
              {prefix}
            </Text>
            {suffix}
          </Text>
        </NumberedStep>
        <NumberedStep stepNumber={2}>
          <Text variant="small">It sends only the first 5 characters.</Text>
          <SentPrefix prefix={prefix} />
        </NumberedStep>
        <NumberedStep stepNumber={3}>
          <Text variant="small">
            Our server returns about 2,000 leaked fingerprints that start the
            same way.
          </Text>
        </NumberedStep>
        <NumberedStep stepNumber={4} isLast>
          <Text variant="small">
            Your phone looks for yours among them. The server never learns the
            answer.
          </Text>
        </NumberedStep>
      </Column>
    </Card>
  )
}
