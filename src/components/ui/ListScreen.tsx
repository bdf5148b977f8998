import type { ReactNode, Ref } from 'react'
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native'
import { spacing } from '../../theme/tokens'
import { Screen, screenScrollProps } from './Screen'

type ListScreenProps<Item> = Omit<FlatListProps<Item>, 'renderItem'> & {
  ref?: Ref<FlatList<Item>>
  renderItem: (item: Item) => ReactNode
}

/** A screen that renders only the rows near the visible ones. */
export function ListScreen<Item>({
  renderItem,
  ...props
}: ListScreenProps<Item>): ReactNode {
  return (
    <Screen>
      <FlatList
        {...screenScrollProps}
        windowSize={7}
        maxToRenderPerBatch={4}
        // Clipping would detach a text field in the header on Android.
        removeClippedSubviews={false}
        contentContainerStyle={[
          screenScrollProps.contentContainerStyle,
          styles.content
        ]}
        ListHeaderComponentStyle={styles.row}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderItem(item)}</View>
        )}
        {...props}
      />
    </Screen>
  )
}

// FlatList does not measure a container's gap. Its row offsets would drift, and
// the end of a long list would stay blank.
const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { paddingBottom: spacing.md }
})
