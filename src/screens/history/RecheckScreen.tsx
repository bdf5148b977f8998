import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import {
  LookupFailureNotice,
  OfflineNotice
} from '../../components/LookupNotices'
import { PasswordField } from '../../components/PasswordField'
import { PasswordResultCards } from '../../components/PasswordResultCards'
import { PrivacyCaption } from '../../components/PrivacyCaption'
import { Button } from '../../components/ui/Button'
import { DetailScreen } from '../../components/ui/DetailScreen'
import { Text } from '../../components/ui/Text'
import { getFingerprint } from '../../lib/range/passwordHash'
import {
  canSubmitPassword,
  recheckPassword,
  type PasswordForm
} from '../../operations/checkPassword'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsOnline } from '../../providers/useIsOnline'
import type { HistoryStackParams } from '../../routes'
import { createLookupFormStore } from '../../stores/transient/lookupFormStore'
import { useHistoryEntry } from './useHistoryEntry'

type RecheckScreenProps = NativeStackScreenProps<HistoryStackParams, 'Recheck'>

export function RecheckScreen({
  route,
  navigation
}: RecheckScreenProps): ReactNode {
  const context = useAppContext()
  const isOnline = useIsOnline()
  const entry = useHistoryEntry(route.params.entryId)
  const [form] = useState<PasswordForm>(createLookupFormStore)
  const { input: password, lookup } = useStore(form)

  useEffect(() => {
    const clearForm = (): void => form.setInput('')
    const unsubscribe = context.services.lifecycle.subscribe(
      'background',
      clearForm
    )
    return () => {
      unsubscribe()
      // A result that arrived later could recreate an entry deleted meanwhile.
      clearForm()
    }
  }, [context, form])

  if (!entry) return null
  const { hashHex } = entry

  function submitPassword(): void {
    Keyboard.dismiss()
    void recheckPassword(context, form, hashHex)
  }

  return (
    <DetailScreen title="Recheck">
      <Text color="textSecondary">
        Passwords are never saved, so enter the one for{' '}
        <Text variant="mono">{getFingerprint(hashHex)}</Text> again.
      </Text>
      {!isOnline && <OfflineNotice />}
      <PasswordField
        autoFocus
        testID="recheck-field"
        form={form}
        onSubmit={submitPassword}
      />
      {lookup.status === 'failed' && <LookupFailureNotice subject="password" />}
      {lookup.status === 'succeeded' ? (
        <>
          <PasswordResultCards result={lookup.result} />
          <Button
            variant="tinted"
            label="Done"
            onPress={() => navigation.goBack()}
          />
        </>
      ) : (
        <>
          <Button
            label={lookup.status === 'pending' ? 'Checking…' : 'Check again'}
            isDisabled={!canSubmitPassword(password, isOnline)}
            isLoading={lookup.status === 'pending'}
            onPress={submitPassword}
          />
          <PrivacyCaption />
        </>
      )}
    </DetailScreen>
  )
}
