import Bug from 'lucide-react-native/icons/bug'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import type { ReactNode } from 'react'
import { Button } from '../../../components/ui/Button'
import type { Feature } from '../../../components/ui/FeatureRow'
import { IconTile } from '../../../components/ui/IconTile'
import { Column } from '../../../components/ui/Layout'
import { ListCard } from '../../../components/ui/ListCard'
import { ListRow } from '../../../components/ui/ListRow'
import { Sheet } from '../../../components/ui/Sheet'
import { Text } from '../../../components/ui/Text'
import { useSheetControls } from '../../../components/ui/useSheetControls'

export function ComingSoonCard(): ReactNode {
  return (
    <ListCard>
      <ComingSoonRow
        icon={ScanSearch}
        title="Deep Scan"
        description="Deep Scan will look for your address beyond the known breaches, in pasted dumps and traded lists."
      />
      <ComingSoonRow
        icon={Bug}
        title="Stealer Logs"
        description="Stealer Logs will show whether malware has captured a login that uses your address."
      />
    </ListCard>
  )
}

function ComingSoonRow({ icon, title, description }: Feature): ReactNode {
  const [sheet, openSheet] = useSheetControls()
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        badge="Coming soon"
        onPress={openSheet}
      />
      <Sheet
        {...sheet}
        label={title}
        footer={<Button label="Got it" onPress={sheet.onClose} />}
      >
        <IconTile icon={icon} color="warning" size="large" />
        <Column>
          <Text variant="label" color="warning">
            {title} · Pro
          </Text>
          <Text role="heading" variant="title">
            Coming soon
          </Text>
        </Column>
        <Text color="textSecondary">{description}</Text>
      </Sheet>
    </>
  )
}
