import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import type { SheetControls } from './Sheet'

/** A sheet's state. It closes when a link or an alert opens another screen. */
export function useSheetControls(): [
  controls: SheetControls,
  openSheet: () => void
] {
  const [isOpen, setIsOpen] = useState(false)
  const onClose = useCallback(() => setIsOpen(false), [])
  useFocusEffect(useCallback(() => onClose, [onClose]))
  return [{ isOpen, onClose }, () => setIsOpen(true)]
}
