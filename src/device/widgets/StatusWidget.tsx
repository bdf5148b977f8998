import type { ReactElement } from 'react'
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget'
import type { WidgetSnapshot } from '../../services/widgets'
import {
  type ColorName,
  type Colors,
  fonts,
  type HexColor,
  radii,
  sizes,
  spacing
} from '../../theme/tokens'
import { buildStatusIconSvg } from './statusIcon'

type Status = WidgetSnapshot['status']

const COLOR_BY_STATUS: Record<Status, ColorName> = {
  locked: 'text',
  empty: 'text',
  safe: 'primary',
  compromised: 'danger'
}

const LINK_BY_STATUS: Record<Status, string> = {
  locked: 'leaklight://settings/widgets',
  empty: 'leaklight://check',
  safe: 'leaklight://history',
  compromised: 'leaklight://history'
}

const MIN_REGULAR_SIZE_DP = 164
const REGULAR_LAYOUT = {
  padding: spacing.lg,
  headlineFontSize: 22,
  buttonHeight: sizes.touchTarget
}
// Fits the minimum size in res/xml/status_widget.xml.
const COMPACT_LAYOUT = {
  padding: spacing.md,
  headlineFontSize: 18,
  buttonHeight: 36
}

type StatusWidgetProps = {
  snapshot: WidgetSnapshot
  colors: Colors
  shorterSideDp: number
}

export function StatusWidget({
  snapshot: { status, caption, headline, detail },
  colors,
  shorterSideDp
}: StatusWidgetProps): ReactElement {
  const layout =
    shorterSideDp < MIN_REGULAR_SIZE_DP ? COMPACT_LAYOUT : REGULAR_LAYOUT
  const statusColor = colors[COLOR_BY_STATUS[status]]

  return (
    <FlexWidget
      accessibilityLabel={`${caption}: ${headline}. ${detail}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: LINK_BY_STATUS[status] }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: layout.padding,
        borderRadius: radii.largeTile,
        backgroundColor: colors.surface
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center'
        }}
      >
        <SvgWidget
          svg={buildStatusIconSvg(status, statusColor)}
          style={{ width: 18, height: 18, marginRight: 6 }}
        />
        <TextLine
          text={caption}
          fontFamily={fonts.medium}
          fontSize={12}
          color={colors.textSecondary}
        />
      </FlexWidget>
      <FlexWidget
        style={{ width: 'match_parent', flex: 1, justifyContent: 'center' }}
      >
        <TextLine
          text={headline}
          fontFamily={fonts.bold}
          fontSize={layout.headlineFontSize}
          color={statusColor}
        />
        <TextLine
          text={detail}
          fontFamily={fonts.medium}
          fontSize={12}
          color={colors.textSecondary}
        />
      </FlexWidget>
      {status !== 'locked' && (
        <GenerateButton colors={colors} height={layout.buttonHeight} />
      )}
    </FlexWidget>
  )
}

type TextLineProps = {
  text: string
  fontFamily: string
  fontSize: number
  color: HexColor
}

/** Shrinks `text` to fit. Android's text autosizing needs fixed bounds. */
function TextLine({ text, ...textStyle }: TextLineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      style={{
        ...textStyle,
        width: 'match_parent',
        height: Math.ceil(textStyle.fontSize * 1.45),
        adjustsFontSizeToFit: true
      }}
    />
  )
}

type GenerateButtonProps = { colors: Colors; height: number }

function GenerateButton({ colors, height }: GenerateButtonProps): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel="Generate a password"
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'leaklight://generate' }}
      style={{
        width: 'match_parent',
        height,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: height / 2,
        backgroundColor: colors.primary
      }}
    >
      <TextWidget
        text="Generate"
        allowFontScaling={false}
        style={{
          fontFamily: fonts.bold,
          fontSize: 14,
          color: colors.onPrimary
        }}
      />
    </FlexWidget>
  )
}
