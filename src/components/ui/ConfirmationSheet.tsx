import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Button, type ButtonAction } from './Button'
import { IconTile } from './IconTile'
import { Sheet, type SheetControls } from './Sheet'
import { Text } from './Text'

type ConfirmationSheetProps = SheetControls & {
  title: string
  description: string
  action: ButtonAction
}

/** Asks before a destructive `action`. */
export function ConfirmationSheet({
  title,
  description,
  action,
  isOpen,
  onClose
}: ConfirmationSheetProps): ReactNode {
  function confirmAction(): void {
    onClose()
    action.onPress()
  }

  return (
    <Sheet
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <Button color="danger" label={action.label} onPress={confirmAction} />
          <Button
            variant="text"
            color="textSecondary"
            label="Cancel"
            onPress={onClose}
          />
        </>
      }
    >
      <IconTile icon={Trash} color="danger" />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </Sheet>
  )
}
