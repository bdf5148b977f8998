import type { WidgetSnapshot } from '../../services/widgets'
import type { HexColor } from '../../theme/tokens'

const SHIELD_PATH =
  'M12 2.5C14.5 4.3 17 5.2 20 5.3V12.5C20 17 17 20 12 21.8C7 20 4 17 4 12.5V5.3C7 5.2 9.5 4.3 12 2.5Z'

const PATH_BY_STATUS: Record<WidgetSnapshot['status'], string> = {
  locked: 'M5 11H19V21H5ZM8 11V7A4 4 0 0 1 16 7V11',
  empty: SHIELD_PATH,
  safe: `${SHIELD_PATH}M9 12L11 14L15 10`,
  compromised: `${SHIELD_PATH}M12 8V12M12 16H12.01`
}

/** A widget draws SVG markup. It cannot render the app's icon components. */
export function buildStatusIconSvg(
  status: WidgetSnapshot['status'],
  color: HexColor
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${PATH_BY_STATUS[status]}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`
}
