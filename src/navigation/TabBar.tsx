import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { Route } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock'
import Settings2 from 'lucide-react-native/icons/settings-2'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../components/ui/Icon'
import { Row } from '../components/ui/Layout'
import { Text } from '../components/ui/Text'
import { Touchable } from '../components/ui/Touchable'
import type { TabParams } from '../routes'
import { getTintColor, radii, spacing } from '../theme/tokens'
import { useColors } from '../theme/useColors'

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Check: ShieldCheck,
  Generate: WandSparkles,
  History: HistoryIcon,
  Settings: Settings2
}

export function TabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactNode {
  const colors = useColors()

  function selectTab(route: Route<string>): void {
    // On this event, the stack of the selected tab returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true
    })
    navigation.navigate(route.name)
  }

  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        { borderColor: colors.border, paddingBottom: insets.bottom }
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'textSecondary'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            testID={`tab-${route.name.toLowerCase()}`}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? getTintColor(colors.primary)
                    : colors.background
                }
              ]}
            >
              <Icon
                icon={TAB_ICONS[route.name as keyof TabParams]}
                color={color}
                size={22}
              />
            </View>
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs
  },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card
  }
})
