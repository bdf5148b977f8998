import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '../../theme/tokens'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { Screen, screenScrollProps } from './Screen'
import { Text } from './Text'
import { useKeyboardClearance } from './useKeyboardClearance'

type DetailScreenProps = { title: string; children: ReactNode }

/** A scrolling screen under a fixed bar with a back button. */
export function DetailScreen({
  title,
  children
}: DetailScreenProps): ReactNode {
  const navigation = useNavigation()
  const scrollView = useRef<ScrollView>(null)
  useKeyboardClearance(() => scrollView.current)

  return (
    <Screen>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          color="text"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="bodyMedium" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Row>
      <ScrollView ref={scrollView} tabIndex={0} {...screenScrollProps}>
        {children}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, paddingTop: spacing.md }
})
