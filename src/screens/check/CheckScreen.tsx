import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useAppContext } from '../../providers/AppContextProvider'
import { EmailCheck } from './email/EmailCheck'
import { PasswordCheck } from './password/PasswordCheck'

export function CheckScreen(): ReactNode {
  const mode = useStore(useAppContext().stores.checkMode)
  return mode === 'password' ? <PasswordCheck /> : <EmailCheck />
}
