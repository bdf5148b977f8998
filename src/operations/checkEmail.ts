import { sortNewestFirst } from '../lib/email/breaches'
import { parseEmailAddress } from '../lib/email/emailAddress'
import { findByAddress, mergeBreaches } from '../lib/email/monitoredEmail'
import type { EmailResult } from '../stores/transient/lookupResults'
import type { AppContext } from './appContext'
import { syncNotifications } from './syncNotifications'

/** Looks up the address in the email form. */
export async function checkEmail(context: AppContext): Promise<void> {
  const { services, stores } = context
  if (!services.connectivity.isOnline()) return

  const parsed = parseEmailAddress(stores.emailForm.getState().input)
  if (!parsed.isValid) {
    stores.emailForm.rejectInput(parsed.message)
    return
  }
  const result = await stores.emailForm.runLookup(() =>
    lookUpAddress(context, parsed.address)
  )
  if (!result) return

  services.haptics.playFeedback(
    result.breaches.length === 0 ? 'success' : 'warning'
  )
  await markBreachesSeen(context, result)
}

async function lookUpAddress(
  { services, stores }: AppContext,
  address: string
): Promise<EmailResult> {
  const breaches = await services.api.listEmailBreaches({ body: { address } })
  const email = findByAddress(stores.monitoredEmails.getState(), address)
  const now = services.clock.getCurrentTime()
  return {
    address,
    breaches: sortNewestFirst(breaches),
    newBreachNames: email
      ? mergeBreaches(email, breaches, now).unseenBreachNames
      : []
  }
}

/** A breach that is on the screen needs no badge and no alert. */
async function markBreachesSeen(
  context: AppContext,
  { address, breaches }: EmailResult
): Promise<void> {
  const { monitoredEmails } = context.stores
  const email = findByAddress(monitoredEmails.getState(), address)
  if (!email) return

  const now = context.services.clock.getCurrentTime()
  await monitoredEmails.saveItem({
    ...mergeBreaches(email, breaches, now),
    unseenBreachNames: []
  })
  await syncNotifications(context)
}
