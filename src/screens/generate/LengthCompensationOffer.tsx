import CircleCheck from 'lucide-react-native/icons/circle-check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { shallow } from 'zustand/shallow'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { findLengthCompensation } from '../../lib/generator/exclusionCost'
import type { GeneratorSettings } from '../../lib/generator/presets'
import { formatQuantity } from '../../lib/numbers'

type LengthCompensationOfferProps = {
  settings: GeneratorSettings
  onAccept: (length: number) => void
}

type AcceptedOffer = { settings: GeneratorSettings; confirmation: string }

export function LengthCompensationOffer({
  settings,
  onAccept
}: LengthCompensationOfferProps): ReactNode {
  // The longer password has a cost of its own, so without this state each
  // accepted offer would be followed by another.
  const [acceptedOffer, setAcceptedOffer] = useState<AcceptedOffer | null>(null)
  if (acceptedOffer && shallow(acceptedOffer.settings, settings)) {
    return (
      <Notice
        icon={CircleCheck}
        color="primary"
        title={acceptedOffer.confirmation}
      />
    )
  }

  const compensation = findLengthCompensation(settings)
  if (!compensation) return null

  const { length, entropyBits } = compensation
  const addition = formatQuantity(
    length - settings.length,
    settings.preset === 'pin' ? 'digit' : 'character'
  )
  const summary = `${addition} for ${formatQuantity(entropyBits, 'bit')}`

  function acceptOffer(): void {
    setAcceptedOffer({
      settings: { ...settings, length },
      confirmation: `Added ${summary}`
    })
    onAccept(length)
  }

  return (
    <Button
      variant="tinted"
      size="compact"
      icon={Plus}
      label={`Add ${summary}`}
      onPress={acceptOffer}
    />
  )
}
