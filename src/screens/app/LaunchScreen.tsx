import type { ReactNode } from 'react'
import { BrandMark } from '../../components/BrandMark'
import { Column } from '../../components/ui/Layout'

/** Continues the native launch screen while the stored data loads. */
export function LaunchScreen(): ReactNode {
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label="Leaklight is starting"
      align="center"
      justify="center"
    >
      <BrandMark size={120} />
    </Column>
  )
}
