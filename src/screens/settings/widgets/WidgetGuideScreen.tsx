import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { Card } from '../../../components/ui/Card'
import { DetailScreen } from '../../../components/ui/DetailScreen'
import { Column } from '../../../components/ui/Layout'
import { Notice } from '../../../components/ui/Notice'
import { SectionLabel } from '../../../components/ui/SectionLabel'
import { Text } from '../../../components/ui/Text'
import { useAppContext } from '../../../providers/AppContextProvider'
import { useIsPro } from '../../../providers/useAccess'
import { NumberedStep } from '../NumberedStep'
import { HomeWidgetPicture, LockWidgetPicture } from './WidgetPictures'

const IOS_STEPS = {
  homeScreen: [
    'Touch and hold an empty spot on your Home Screen.',
    'Tap Edit, then Add Widget.',
    'Choose Leaklight and a size.'
  ],
  lockScreen: [
    'Touch and hold your Lock Screen, then tap Customize.',
    'Tap the widget area and choose Leaklight.'
  ]
}

const ANDROID_STEPS = {
  homeScreen: [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets, then Leaklight.',
    'Drag the widget into place.'
  ],
  lockScreen: [
    'In Settings, turn on lock screen widgets. Not every phone has them.',
    'On the lock screen, swipe to the widgets and add Leaklight.'
  ]
}

export function WidgetGuideScreen(): ReactNode {
  const { upgradeSheet } = useAppContext().stores
  const isPro = useIsPro()
  const steps = Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS

  return (
    <DetailScreen title="Widgets">
      {!isPro && (
        <Notice
          icon={Lock}
          color="primary"
          title="Widgets come with Pro"
          action={{
            label: 'Unlock widgets',
            onPress: () => upgradeSheet.openSheet('widgets')
          }}
        />
      )}
      <Text color="textSecondary">
        See your last check and how many passwords need changing. Widgets never
        show a password or fingerprint.
      </Text>
      <SectionLabel>Home screen</SectionLabel>
      <GuideCard picture={<HomeWidgetPicture />} steps={steps.homeScreen} />
      <SectionLabel>Lock screen</SectionLabel>
      <GuideCard picture={<LockWidgetPicture />} steps={steps.lockScreen} />
    </DetailScreen>
  )
}

function GuideCard({
  picture,
  steps
}: {
  picture: ReactNode
  steps: string[]
}): ReactNode {
  return (
    <Card>
      {picture}
      <Column>
        {steps.map((step, index) => (
          <NumberedStep
            key={step}
            stepNumber={index + 1}
            isLast={index === steps.length - 1}
          >
            <Text variant="small">{step}</Text>
          </NumberedStep>
        ))}
      </Column>
    </Card>
  )
}
