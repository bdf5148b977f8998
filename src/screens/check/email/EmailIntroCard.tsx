import Bell from 'lucide-react-native/icons/bell'
import MailSearch from 'lucide-react-native/icons/mail-search'
import type { ReactNode } from 'react'
import { Card } from '../../../components/ui/Card'
import { FeatureRow } from '../../../components/ui/FeatureRow'

export function EmailIntroCard(): ReactNode {
  return (
    <Card>
      <FeatureRow
        icon={MailSearch}
        title="See where it leaked"
        description="Which sites, when, and what data."
      />
      <FeatureRow
        icon={Bell}
        title="Hear about the next one"
        description="Pro alerts you to new breaches."
      />
    </Card>
  )
}
