import { useRef, type ReactNode } from 'react'
import type { FlatList, ScrollView } from 'react-native'
import { useStore } from 'zustand'
import type { BreachRecord } from '../../../api/generated'
import { Column } from '../../../components/ui/Layout'
import { ListScreen } from '../../../components/ui/ListScreen'
import { useKeyboardClearance } from '../../../components/ui/useKeyboardClearance'
import { useAppContext } from '../../../providers/AppContextProvider'
import { CheckHeader } from '../CheckHeader'
import { useScrollReset } from '../useScrollReset'
import { BreachCard } from './BreachCard'
import { ComingSoonCard } from './ComingSoonCard'
import { DataCredit } from './DataCredit'
import { EmailForm } from './EmailForm'
import { EmailIntroCard } from './EmailIntroCard'
import { EmailResultCard } from './EmailResultCard'

export function EmailCheck(): ReactNode {
  const form = useAppContext().stores.emailForm
  const result = useStore(form, ({ lookup }) =>
    lookup.status === 'succeeded' ? lookup.result : undefined
  )
  const list = useRef<FlatList<BreachRecord>>(null)
  useKeyboardClearance(
    () => list.current?.getNativeScrollRef() as ScrollView | undefined
  )
  useScrollReset(form, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false })
  )

  return (
    <ListScreen
      ref={list}
      data={result?.breaches}
      keyExtractor={({ name }) => name}
      renderItem={(item) => (
        <BreachCard
          breach={item}
          isNew={result?.newBreachNames.includes(item.name) ?? false}
        />
      )}
      ListHeaderComponent={
        <Column gap="md">
          <CheckHeader />
          <EmailForm />
          {result ? <EmailResultCard result={result} /> : <EmailIntroCard />}
          <DataCredit />
        </Column>
      }
      ListFooterComponent={ComingSoonCard}
    />
  )
}
