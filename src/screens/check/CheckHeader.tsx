import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { OfflineNotice } from '../../components/LookupNotices'
import { ScreenTitle } from '../../components/ui/ScreenTitle'
import {
  SegmentedControl,
  type Segment
} from '../../components/ui/SegmentedControl'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsOnline } from '../../providers/useIsOnline'
import type { CheckMode } from '../../stores/createStores'

const MODE_SEGMENTS: Segment<CheckMode>[] = [
  { value: 'password', label: 'Password' },
  { value: 'email', label: 'Email' }
]

export function CheckHeader({
  accessory
}: {
  accessory?: ReactNode
}): ReactNode {
  const { checkMode } = useAppContext().stores
  const mode = useStore(checkMode)
  const isOnline = useIsOnline()
  return (
    <>
      <ScreenTitle title="Check" accessory={accessory} />
      <SegmentedControl
        label="What to check"
        segments={MODE_SEGMENTS}
        selectedValue={mode}
        onSelect={(value) => checkMode.setState(value)}
      />
      {!isOnline && <OfflineNotice />}
    </>
  )
}
