import type { AppContext } from './appContext'

export async function joinWaitlist({
  services,
  stores
}: AppContext): Promise<void> {
  if (stores.waitlist.getState().joined) return

  await stores.waitlist.saveChanges({
    joined: true,
    joinedAt: services.clock.getCurrentTime().toISOString()
  })
  // The notice depends only on the local flag, so a failed request is ignored.
  await services.api.joinWaitlist().catch(() => undefined)
}
