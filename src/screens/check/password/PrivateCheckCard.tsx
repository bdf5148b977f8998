import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import Send from 'lucide-react-native/icons/send'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { Card } from '../../../components/ui/Card'
import { FeatureRow } from '../../../components/ui/FeatureRow'
import { Text } from '../../../components/ui/Text'

export function PrivateCheckCard(): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        Has your password leaked?
      </Text>
      <Text variant="small" color="textSecondary">
        Find out without showing it to anyone, not even us.
      </Text>
      <FeatureRow
        icon={FingerprintPattern}
        title="Scrambled here"
        description="Your phone turns it into a fingerprint of 40 characters."
      />
      <FeatureRow
        icon={Send}
        title="Only 5 are sent"
        description="Countless other passwords start with the same 5."
      />
      <FeatureRow
        icon={Smartphone}
        title="Matched here"
        description="Your phone searches the leaked ones that come back."
      />
    </Card>
  )
}
