import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation
} from 'react-native-android-widget'
import type { Widgets, WidgetSnapshot } from '../../services/widgets'
import { darkColors, lightColors } from '../../theme/tokens'
import { StatusWidget } from './StatusWidget'

// The simple class name of the receiver in AndroidManifest.xml.
const WIDGET_NAME = 'StatusWidget'

function renderSnapshot(
  snapshot: WidgetSnapshot,
  { width, height }: WidgetInfo
): WidgetRepresentation {
  const props = { snapshot, shorterSideDp: Math.min(width, height) }
  return {
    light: <StatusWidget {...props} colors={lightColors} />,
    dark: <StatusWidget {...props} colors={darkColors} />
  }
}

export const androidWidgets: Widgets = {
  showSnapshot: (snapshot) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo)
    })
}

/** Draws a widget that is added, resized or restored while the app is closed. */
export function registerAndroidWidgetTask(
  loadSnapshot: () => Promise<WidgetSnapshot>
): void {
  registerWidgetTaskHandler(
    async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return
      renderWidget(renderSnapshot(await loadSnapshot(), widgetInfo))
    }
  )
}
