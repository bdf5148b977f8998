import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { EmptyState } from '../../components/ui/EmptyState'
import { ScrollScreen } from '../../components/ui/Screen'

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        description="Your history and settings are still on this phone. Restart to carry on."
        action={{
          label: 'Restart Leaklight',
          onPress: () => resetErrorBoundary()
        }}
      />
    </ScrollScreen>
  )
}
