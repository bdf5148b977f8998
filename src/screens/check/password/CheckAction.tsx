import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { PrivacyCaption } from '../../../components/PrivacyCaption'
import { Button } from '../../../components/ui/Button'
import { Notice } from '../../../components/ui/Notice'
import { FREE_DAILY_CHECK_LIMIT } from '../../../lib/pro/dailyLimit'
import { canSubmitPassword } from '../../../operations/checkPassword'
import { useAvailableCheckCount } from '../../../providers/useAccess'
import { useIsOnline } from '../../../providers/useIsOnline'

type CheckActionProps = {
  password: string
  isChecking: boolean
  /** Opens the upgrade sheet when the daily limit is reached. */
  onSubmit: () => void
}

export function CheckAction({
  password,
  isChecking,
  onSubmit
}: CheckActionProps): ReactNode {
  const isOnline = useIsOnline()
  const isLimitReached = useAvailableCheckCount() === 0
  const button = (
    <Button
      testID="check-password-button"
      label={isChecking ? 'Checking…' : 'Check'}
      isDisabled={isLimitReached || !canSubmitPassword(password, isOnline)}
      isLoading={isChecking}
      onPress={onSubmit}
    />
  )

  if (!isLimitReached) {
    return (
      <>
        {button}
        <PrivacyCaption />
      </>
    )
  }
  return (
    <>
      <View>
        {button}
        {/* A disabled button receives no touches, so an overlay takes them. */}
        <Pressable
          testID="daily-limit-overlay"
          accessible={false}
          tabIndex={-1}
          onPress={onSubmit}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Notice
        icon={Hourglass}
        title={`You’ve used today’s ${FREE_DAILY_CHECK_LIMIT} free checks`}
        description="You get more at midnight. The strength meter still works."
        action={{ label: 'Get unlimited checks', onPress: onSubmit }}
      />
    </>
  )
}
