import type { TextStyle } from 'react-native'

export const darkColors = {
  background: '#101923',
  surface: '#192531',
  border: '#2B3946',
  text: '#F4F7F9',
  textSecondary: '#91A1B2',
  primary: '#AFF4C6',
  onPrimary: '#101923',
  danger: '#FF8A8A',
  warning: '#FFC045',
  info: '#8CC8FF'
} as const

export type ColorName = keyof typeof darkColors
export type HexColor = `#${string}`
export type Colors = Record<ColorName, HexColor>

export const lightColors: Colors = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  border: '#D9E1E7',
  text: '#101923',
  textSecondary: '#526273',
  primary: '#0A6B42',
  onPrimary: '#FFFFFF',
  danger: '#B3262D',
  warning: '#845400',
  info: '#155CB0'
}

export const BACKDROP_COLOR = '#000000A6'

/** Returns `color` at 12% opacity. */
export function getTintColor(color: HexColor): HexColor {
  return `${color}1F`
}

/** Returns `color` at 35% opacity. */
export function getOutlineColor(color: HexColor): HexColor {
  return `${color}59`
}

export const fonts = {
  regular: 'SpaceGrotesk-Regular',
  medium: 'SpaceGrotesk-Medium',
  bold: 'SpaceGrotesk-Bold',
  // The file has its ligatures removed, because no style can turn them off on a
  // phone, and "!=" in a password would be drawn as one character.
  mono: 'JetBrainsMono-Medium'
} as const

export const typography = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -1
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3
  },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase'
  },
  mono: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 }
} satisfies Record<string, TextStyle>

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24
} as const

export const radii = {
  chip: 8,
  tile: 12,
  control: 14,
  card: 16,
  largeTile: 20,
  sheet: 28,
  pill: 999
} as const

export const sizes = {
  touchTarget: 44,
  control: 54,
  maxContentWidth: 600
} as const

export const durationsMs = { short: 180, long: 350 } as const

export const MAX_FONT_SCALE = 2
