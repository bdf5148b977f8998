import { useRef, type ReactNode } from 'react'
import { Keyboard, ScrollView } from 'react-native'
import { useStore } from 'zustand'
import { LookupFailureNotice } from '../../../components/LookupNotices'
import { PasswordField } from '../../../components/PasswordField'
import { PasswordResultCards } from '../../../components/PasswordResultCards'
import { Screen, screenScrollProps } from '../../../components/ui/Screen'
import { useKeyboardClearance } from '../../../components/ui/useKeyboardClearance'
import { isPasswordTooLong } from '../../../lib/range/passwordHash'
import { checkPassword } from '../../../operations/checkPassword'
import { useAppContext } from '../../../providers/AppContextProvider'
import { CheckHeader } from '../CheckHeader'
import { useScrollReset } from '../useScrollReset'
import { CheckAction } from './CheckAction'
import { PrivateCheckCard } from './PrivateCheckCard'
import { RemainingChecksChip } from './RemainingChecksChip'
import { StrengthCard } from './StrengthCard'

export function PasswordCheck(): ReactNode {
  const context = useAppContext()
  const form = context.stores.passwordForm
  const { input: password, lookup } = useStore(form)
  const result = lookup.status === 'succeeded' ? lookup.result : undefined
  const scrollView = useRef<ScrollView>(null)
  useKeyboardClearance(() => scrollView.current)
  useScrollReset(form, () =>
    scrollView.current?.scrollTo({ y: 0, animated: false })
  )

  function submitPassword(): void {
    Keyboard.dismiss()
    void checkPassword(context, form)
  }

  return (
    <Screen>
      <ScrollView ref={scrollView} {...screenScrollProps}>
        <CheckHeader accessory={<RemainingChecksChip />} />
        <PasswordField
          testID="password-field"
          form={form}
          onSubmit={submitPassword}
        />
        {lookup.status === 'failed' && (
          <LookupFailureNotice subject="password" />
        )}
        {result ? (
          <PasswordResultCards result={result} />
        ) : (
          <CheckAction
            password={password}
            isChecking={lookup.status === 'pending'}
            onSubmit={submitPassword}
          />
        )}
        {password === '' && <PrivateCheckCard />}
        {password !== '' && !isPasswordTooLong(password) && (
          <StrengthCard password={password} status={result?.status} />
        )}
      </ScrollView>
    </Screen>
  )
}
