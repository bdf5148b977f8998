import { useNavigation } from '@react-navigation/native'
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ConfirmationSheet } from '../../components/ui/ConfirmationSheet'
import { EmptyState } from '../../components/ui/EmptyState'
import { ScrollScreen } from '../../components/ui/Screen'
import { ScreenTitle } from '../../components/ui/ScreenTitle'
import { useSheetControls } from '../../components/ui/useSheetControls'
import { clearHistory } from '../../operations/history'
import { useAppContext } from '../../providers/AppContextProvider'
import { HistoryList } from './HistoryList'

export function HistoryScreen(): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation()
  const entries = useStore(context.stores.history)
  const [clearSheet, openClearSheet] = useSheetControls()

  function openPasswordCheck(): void {
    context.stores.checkMode.setState('password')
    navigation.navigate('Check')
  }

  return (
    <>
      {entries.length > 0 ? (
        <HistoryList entries={entries} onClearAll={openClearSheet} />
      ) : (
        <ScrollScreen>
          <ScreenTitle title="History" />
          <EmptyState
            icon={HistoryIcon}
            title="No checks yet"
            description="Your results appear here. The passwords themselves are never saved."
            action={{ label: 'Check a password', onPress: openPasswordCheck }}
          />
        </ScrollScreen>
      )}
      <ConfirmationSheet
        {...clearSheet}
        title="Clear all history?"
        description="Every result is removed from this phone, including older ones that aren’t shown. This can’t be undone."
        action={{
          label: 'Clear history',
          onPress: () => clearHistory(context)
        }}
      />
    </>
  )
}
