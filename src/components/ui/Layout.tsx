import type { ReactNode } from 'react'
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native'
import { spacing } from '../../theme/tokens'
import { useIsLargeText } from '../../theme/useIsLargeText'

type LayoutProps = ViewProps & {
  gap?: keyof typeof spacing
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the free space of its parent. */
  fill?: boolean
  wrap?: boolean
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify
        },
        fill && styles.fill,
        wrap && styles.wrap,
        style
      ]}
      {...props}
    />
  )
}

export function Row({ style, ...props }: LayoutProps): ReactNode {
  return <Column align="center" style={[styles.row, style]} {...props} />
}

/** A row that becomes a column with large text. */
export function AdaptiveRow(props: LayoutProps): ReactNode {
  return useIsLargeText() ? <Column {...props} /> : <Row {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flexGrow: 1, flexShrink: 1 },
  wrap: { flexWrap: 'wrap' }
})
