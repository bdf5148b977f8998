import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { getTintColor, radii, type ColorName } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { Icon } from './Icon'
import { Column } from './Layout'

const TILE_SIZES = {
  small: { width: 36, borderRadius: radii.tile },
  medium: { width: 44, borderRadius: radii.tile },
  large: { width: 64, borderRadius: radii.largeTile }
}

type TileProps = { color?: ColorName; size?: keyof typeof TILE_SIZES }

export function Tile({
  color = 'primary',
  size = 'medium',
  children
}: TileProps & { children: ReactNode }): ReactNode {
  const backgroundColor = getTintColor(useColors()[color])
  const { width, borderRadius } = TILE_SIZES[size]
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width, height: width, borderRadius, backgroundColor }}
    >
      {children}
    </Column>
  )
}

export function IconTile({
  icon,
  color = 'primary',
  size = 'medium'
}: TileProps & { icon: LucideIcon }): ReactNode {
  return (
    <Tile color={color} size={size}>
      <Icon icon={icon} color={color} size={TILE_SIZES[size].width / 2} />
    </Tile>
  )
}
