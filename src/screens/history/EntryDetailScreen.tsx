import { useNavigation } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { OfflineNotice } from '../../components/LookupNotices'
import { STATUS_APPEARANCES } from '../../components/statusAppearance'
import { Button } from '../../components/ui/Button'
import { DetailScreen } from '../../components/ui/DetailScreen'
import { IconTile } from '../../components/ui/IconTile'
import { Column } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { STATUS_LABELS } from '../../lib/history/historySummary'
import { getAvailableCheckCount } from '../../operations/access'
import { deleteHistoryEntry } from '../../operations/history'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsOnline } from '../../providers/useIsOnline'
import type { HistoryStackParams } from '../../routes'
import { EntryPropertiesCard } from './EntryPropertiesCard'
import { useHistoryEntry } from './useHistoryEntry'

type EntryDetailScreenProps = NativeStackScreenProps<
  HistoryStackParams,
  'EntryDetail'
>

export function EntryDetailScreen({
  route,
  navigation
}: EntryDetailScreenProps): ReactNode {
  const context = useAppContext()
  const tabNavigation = useNavigation()
  const isOnline = useIsOnline()
  const entry = useHistoryEntry(route.params.entryId)
  if (!entry) return null

  const { icon, color } = STATUS_APPEARANCES[entry.status]

  function startRecheck(): void {
    if (getAvailableCheckCount(context) === 0) {
      context.stores.upgradeSheet.openSheet('dailyLimit')
    } else {
      navigation.navigate('Recheck', route.params)
    }
  }

  return (
    <DetailScreen title="Check details">
      <Column fill gap="xxl">
        <Column align="center" gap="sm">
          <IconTile icon={icon} color={color} size="large" />
          <Text role="heading" variant="title" color={color}>
            {STATUS_LABELS[entry.status]}
          </Text>
          <Text color="textSecondary" align="center">
            {entry.status === 'safe'
              ? 'It was in no known breach when you checked.'
              : 'Change it wherever you use it.'}
          </Text>
        </Column>
        <EntryPropertiesCard entry={entry} />
      </Column>
      {!isOnline && <OfflineNotice />}
      <Button
        icon={RefreshCw}
        label="Recheck"
        isDisabled={!isOnline}
        onPress={startRecheck}
      />
      <Button
        variant="tinted"
        label="Generate a safe password"
        onPress={() => tabNavigation.navigate('Generate')}
      />
      <Button
        variant="text"
        color="danger"
        label="Delete entry"
        onPress={() => {
          navigation.goBack()
          void deleteHistoryEntry(context, entry)
        }}
      />
    </DetailScreen>
  )
}
