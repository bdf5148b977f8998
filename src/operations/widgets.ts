import { computeWidgetSnapshot } from '../lib/widgets/widgetSnapshot'
import type { WidgetSnapshot } from '../services/widgets'
import { isProUser } from './access'
import type { AppContext } from './appContext'
import { serializeOperation } from './serializeOperation'

export async function loadWidgetSnapshot(
  context: AppContext
): Promise<WidgetSnapshot> {
  await context.stores.waitForHydration()
  return computeWidgetSnapshot(
    context.stores.history.getState(),
    isProUser(context)
  )
}

export const updateWidgets = serializeOperation(
  async (context: AppContext): Promise<void> => {
    const snapshot = await loadWidgetSnapshot(context)
    // The user cannot act on a failure, and the next app open updates again.
    await context.services.widgets.showSnapshot(snapshot).catch(() => undefined)
  }
)
