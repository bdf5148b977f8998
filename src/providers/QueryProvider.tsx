import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'

// Screens show the offline and retry states themselves.
const requestOptions = { networkMode: 'always', retry: false } as const

export function QueryProvider({
  children
}: {
  children: ReactNode
}): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: requestOptions, mutations: requestOptions }
      })
  )
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  )
}
