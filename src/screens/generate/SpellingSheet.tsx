import type { ReactNode } from 'react'
import { Button } from '../../components/ui/Button'
import { Column } from '../../components/ui/Layout'
import { Sheet, type SheetControls } from '../../components/ui/Sheet'
import { Text } from '../../components/ui/Text'
import { SpellingGrid } from './SpellingGrid'

export function SpellingSheet({
  password,
  ...controls
}: SheetControls & { password: string }): ReactNode {
  return (
    <Sheet
      {...controls}
      label="Spell it out"
      footer={<Button label="Done" onPress={controls.onClose} />}
    >
      <Column>
        <Text role="heading" variant="heading">
          Spell it out
        </Text>
        <Text variant="small" color="textSecondary">
          For typing on another device or reading aloud.
        </Text>
      </Column>
      <SpellingGrid password={password} />
    </Sheet>
  )
}
