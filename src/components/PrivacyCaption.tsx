import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { Icon } from './ui/Icon'
import { Row } from './ui/Layout'
import { Text } from './ui/Text'

export function PrivacyCaption(): ReactNode {
  return (
    <Row gap="sm" justify="center">
      <Icon icon={Lock} size={12} />
      <Text variant="caption" color="textSecondary">
        Your password never leaves this phone
      </Text>
    </Row>
  )
}
