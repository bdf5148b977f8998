import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { Text } from '../src/components/ui/Text'
import { spacing } from '../src/theme/tokens'

/** Marks a dev entry point, without changing the layout of any screen. */
export function SampleDataFrame({
  children
}: {
  children: ReactNode
}): ReactNode {
  return (
    <SafeAreaProvider>
      {children}
      <SafeAreaView edges={['top']} style={styles.overlay}>
        <Text
          variant="label"
          color="warning"
          allowFontScaling={false}
          style={styles.label}
        >
          Sample data
        </Text>
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: spacing.xl,
    pointerEvents: 'none'
  },
  label: { fontSize: 9 }
})
