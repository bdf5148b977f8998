import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../../theme/useColors'
import { Card } from './Card'

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const dividerStyle = { borderTopWidth: 1, borderColor: useColors().border }
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && dividerStyle}>{child}</View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, gap: 0 } })
