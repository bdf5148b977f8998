import AtSign from 'lucide-react-native/icons/at-sign'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { LookupFailureNotice } from '../../../components/LookupNotices'
import { Button } from '../../../components/ui/Button'
import { IconButton } from '../../../components/ui/IconButton'
import { Text } from '../../../components/ui/Text'
import { TextField } from '../../../components/ui/TextField'
import { checkEmail } from '../../../operations/checkEmail'
import { useAppContext } from '../../../providers/AppContextProvider'
import { useIsOnline } from '../../../providers/useIsOnline'

export function EmailForm(): ReactNode {
  const context = useAppContext()
  const form = context.stores.emailForm
  const { input, lookup } = useStore(form)
  const isOnline = useIsOnline()
  const isChecking = lookup.status === 'pending'

  function submitAddress(): void {
    Keyboard.dismiss()
    void checkEmail(context)
  }

  return (
    <>
      <TextField
        testID="email-field"
        label="Email address"
        placeholder="Email address"
        icon={AtSign}
        inputMode="email"
        autoComplete="email"
        value={input}
        onChangeText={form.setInput}
        onSubmitEditing={submitAddress}
        errorMessage={lookup.status === 'invalid' ? lookup.message : undefined}
        trailingButton={
          input !== '' && (
            <IconButton
              icon={X}
              label="Clear address"
              onPress={() => form.setInput('')}
            />
          )
        }
      />
      {lookup.status === 'failed' && <LookupFailureNotice subject="address" />}
      {lookup.status !== 'succeeded' && (
        <Button
          label={isChecking ? 'Checking…' : 'Check email'}
          isDisabled={!isOnline || input === ''}
          isLoading={isChecking}
          onPress={submitAddress}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        The whole address is sent for this lookup. We do not keep it.
      </Text>
    </>
  )
}
