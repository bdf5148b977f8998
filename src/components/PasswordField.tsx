import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { formatNumber } from '../lib/numbers'
import {
  isPasswordTooLong,
  MAX_PASSWORD_LENGTH
} from '../lib/range/passwordHash'
import type { PasswordForm } from '../operations/checkPassword'
import { useAppContext } from '../providers/AppContextProvider'
import { fonts } from '../theme/tokens'
import { IconButton } from './ui/IconButton'
import { TextField } from './ui/TextField'

const TOO_LONG_MESSAGE = `That’s too long to check. The limit is ${formatNumber(MAX_PASSWORD_LENGTH)} characters.`
const OUTER_SPACE_HINT =
  'It starts or ends with a space, which counts as part of the password.'

// Without it, Android keyboards learn from a revealed password.
const REVEALED_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'default'

type PasswordFieldProps = {
  form: PasswordForm
  onSubmit: () => void
  autoFocus?: boolean
  testID: string
}

export function PasswordField({
  form,
  onSubmit,
  ...props
}: PasswordFieldProps): ReactNode {
  const { lifecycle } = useAppContext().services
  const { input: password, lookup } = useStore(form)
  const [isRevealed, setIsRevealed] = useState(false)
  const rejectionMessage =
    lookup.status === 'invalid' ? lookup.message : undefined

  useEffect(
    () => lifecycle.subscribe('background', () => setIsRevealed(false)),
    [lifecycle]
  )

  return (
    <TextField
      label="Password to check"
      placeholder="Password"
      icon={KeyRound}
      value={password}
      onChangeText={form.setInput}
      onSubmitEditing={onSubmit}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
      autoComplete="off"
      errorMessage={
        isPasswordTooLong(password) ? TOO_LONG_MESSAGE : rejectionMessage
      }
      hint={password === password.trim() ? undefined : OUTER_SPACE_HINT}
      style={password !== '' && styles.password}
      trailingButton={
        <>
          {password !== '' && (
            <IconButton
              icon={X}
              label="Clear password"
              onPress={() => form.setInput('')}
            />
          )}
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </>
      }
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  password: { fontFamily: fonts.mono }
})
