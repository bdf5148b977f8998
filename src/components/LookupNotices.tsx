import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { Notice } from './ui/Notice'

export function OfflineNotice(): ReactNode {
  return (
    <Notice
      icon={WifiOff}
      title="Offline — generator and strength meter still work"
    />
  )
}

export function LookupFailureNotice({
  subject
}: {
  subject: 'password' | 'address'
}): ReactNode {
  return (
    <Notice
      icon={TriangleAlert}
      title="Couldn't check, try again"
      description={`We don’t know yet whether this ${subject} was in a breach.`}
    />
  )
}
