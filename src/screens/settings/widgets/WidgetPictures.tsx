import ShieldCheck from 'lucide-react-native/icons/shield-check'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { BrandMark } from '../../../components/BrandMark'
import { Icon } from '../../../components/ui/Icon'
import { Column, Row } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import { getTintColor, radii, spacing } from '../../../theme/tokens'
import { useColors } from '../../../theme/useColors'

const APP_ICON_SIZE = 44

export function HomeWidgetPicture(): ReactNode {
  const colors = useColors()
  const appIconStyle = [styles.appIcon, { backgroundColor: colors.border }]
  return (
    <Wallpaper label="A home screen widget with the last check, the number of passwords to change and a Generate button">
      <Row gap="lg">
        <Column
          gap="md"
          style={[
            styles.homeWidget,
            { backgroundColor: colors.surface, borderColor: colors.border }
          ]}
        >
          <StatusLines color="primary" />
          <Row
            gap="xs"
            justify="center"
            style={[
              styles.shortcut,
              { backgroundColor: getTintColor(colors.primary) }
            ]}
          >
            <Icon icon={WandSparkles} color="primary" size={16} />
            <PictureText variant="smallBold" color="primary">
              Generate
            </PictureText>
          </Row>
        </Column>
        <Column gap="sm">
          <BrandMark size={APP_ICON_SIZE} />
          <View style={appIconStyle} />
          <View style={appIconStyle} />
        </Column>
      </Row>
    </Wallpaper>
  )
}

export function LockWidgetPicture(): ReactNode {
  const colors = useColors()
  return (
    <Wallpaper label="Lock screen widgets with the last check, the number of passwords to change and a Generate button">
      <PictureText variant="title" style={styles.clock}>
        9:41
      </PictureText>
      <Row gap="xxl">
        <StatusLines color="text" />
        <View style={[styles.shortcut, { backgroundColor: colors.border }]}>
          <Icon icon={WandSparkles} color="text" size={26} />
        </View>
      </Row>
    </Wallpaper>
  )
}

function Wallpaper({
  label,
  children
}: {
  label: string
  children: ReactNode
}): ReactNode {
  const backgroundColor = useColors().background
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      gap="xs"
      style={[styles.wallpaper, { backgroundColor }]}
    >
      {children}
    </Column>
  )
}

function StatusLines({ color }: { color: 'primary' | 'text' }): ReactNode {
  return (
    <Column>
      <Row gap="xs">
        <Icon icon={ShieldCheck} color={color} size={16} />
        <PictureText variant="caption" color="textSecondary">
          Last check
        </PictureText>
      </Row>
      <PictureText variant="heading" color={color}>
        Safe
      </PictureText>
      <PictureText variant="caption" color="textSecondary">
        2 need changing
      </PictureText>
    </Column>
  )
}

/** Text inside a picture keeps its size; the picture's label describes it. */
function PictureText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} {...props} />
}

const styles = StyleSheet.create({
  wallpaper: { borderRadius: radii.tile, paddingVertical: spacing.xl },
  homeWidget: {
    width: 152,
    borderWidth: 1,
    borderRadius: radii.largeTile,
    padding: spacing.lg
  },
  shortcut: { borderRadius: radii.pill, padding: 10 },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    borderRadius: radii.tile
  },
  clock: { fontSize: 56, lineHeight: 64 }
})
