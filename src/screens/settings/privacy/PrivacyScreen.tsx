import AtSign from 'lucide-react-native/icons/at-sign'
import KeyRound from 'lucide-react-native/icons/key-round'
import Receipt from 'lucide-react-native/icons/receipt'
import type { ReactNode } from 'react'
import { DetailScreen } from '../../../components/ui/DetailScreen'
import { SectionLabel } from '../../../components/ui/SectionLabel'
import { Text } from '../../../components/ui/Text'
import { CheckDiagram } from './CheckDiagram'
import { DataUseCard } from './DataUseCard'

export function PrivacyScreen(): ReactNode {
  return (
    <DetailScreen title="Your privacy">
      <Text role="heading" variant="heading">
        Your password never leaves this phone
      </Text>
      <CheckDiagram />
      <SectionLabel>What is sent and stored</SectionLabel>
      <DataUseCard
        icon={KeyRound}
        title="Passwords"
        sent="The first 5 characters of the fingerprint. Our server may use them to fetch that part of the list from its publisher."
        storedOnPhone="The whole fingerprint, result, score and date. A weak password can be guessed from its fingerprint, so history is left out of backups."
        storedOnServer="Nothing about you. It keeps a copy of the public list of leaks."
      />
      <DataUseCard
        icon={AtSign}
        title="Email addresses"
        sent="The whole address, through our server to Have I Been Pwned. A monitored address is sent about every 12 hours."
        storedOnPhone="Only the addresses you monitor, with the names of their breaches."
        storedOnServer="No address. Joining the waitlist stores only the time you joined."
      />
      <DataUseCard
        icon={Receipt}
        title="Purchases"
        sent="The store’s proof of purchase, through our server to Apple or Google, to confirm that it is still valid."
        storedOnPhone="That proof, and when it was last confirmed."
        storedOnServer="Nothing. We never see your payment details."
      />
      <Text variant="small" color="textSecondary">
        There are no accounts, ads or analytics. Like any server, ours sees your
        IP address while it answers. It holds it briefly to limit abuse, and
        never logs it.
      </Text>
      <SectionLabel>Credits</SectionLabel>
      <Text variant="caption" color="textSecondary">
        Common passwords: SecLists (CC BY-SA 3.0). Words: Electronic Frontier
        Foundation (CC BY 4.0). Fonts: Space Grotesk and JetBrains Mono (SIL OFL
        1.1). Icons: Lucide (ISC).
      </Text>
    </DetailScreen>
  )
}
