import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import type { LookupFormStore } from '../../stores/transient/lookupFormStore'

/** Brings the field back into view when another tab fills in `form`. */
export function useScrollReset<Result>(
  form: LookupFormStore<Result>,
  scrollToTop: () => void
): void {
  const navigation = useNavigation()
  const onFormChange = useEffectEvent(() => {
    if (!navigation.isFocused()) scrollToTop()
  })
  useEffect(() => form.subscribe(() => onFormChange()), [form])
}
