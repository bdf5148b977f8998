import { createContext, useContext } from 'react'
import type { AppContext } from '../operations/appContext'

const Context = createContext<AppContext | null>(null)

export const AppContextProvider = Context.Provider

export function useAppContext(): AppContext {
  const context = useContext(Context)
  if (!context) throw new Error('useAppContext requires an AppContextProvider')
  return context
}
