import type { ApiClient } from '../api/createApiClient'
import { createRecordId } from '../lib/createRecordId'
import { incrementUsage } from '../lib/pro/dailyLimit'
import { findBreachCount } from '../lib/range/findBreachCount'
import {
  hashPassword,
  isPasswordTooLong,
  splitHash
} from '../lib/range/passwordHash'
import { evaluateStrength } from '../lib/strength/evaluateStrength'
import type { LookupFormStore } from '../stores/transient/lookupFormStore'
import type { PasswordResult } from '../stores/transient/lookupResults'
import { getAvailableCheckCount } from './access'
import type { AppContext } from './appContext'

export type PasswordForm = LookupFormStore<PasswordResult>

export function canSubmitPassword(
  password: string,
  isOnline: boolean
): boolean {
  return isOnline && password !== '' && !isPasswordTooLong(password)
}

/**
 * Checks the password in `form`. Only a result that reaches the form enters
 * the history and counts toward the daily limit.
 */
export async function checkPassword(
  context: AppContext,
  form: PasswordForm
): Promise<void> {
  const { services, stores } = context
  const { input: password, lookup } = form.getState()
  // The Return key must not spend a second check on the displayed result.
  if (lookup.status === 'succeeded') return
  if (getAvailableCheckCount(context) === 0) {
    stores.upgradeSheet.openSheet('dailyLimit')
    return
  }
  if (!canSubmitPassword(password, services.connectivity.isOnline())) return

  const result = await form.runLookup(() =>
    lookUpHash(services.api, hashPassword(password))
  )
  if (!result) return

  services.haptics.playFeedback(
    result.status === 'safe' ? 'success' : 'warning'
  )
  await recordCheck(context, result, evaluateStrength(password).score)
}

/** Like `checkPassword`, but only for the password with `expectedHashHex`. */
export async function recheckPassword(
  context: AppContext,
  form: PasswordForm,
  expectedHashHex: string
): Promise<void> {
  if (hashPassword(form.getState().input) !== expectedHashHex) {
    form.rejectInput('That’s a different password. Nothing was sent.')
    return
  }
  await checkPassword(context, form)
}

async function lookUpHash(
  api: ApiClient,
  hashHex: string
): Promise<PasswordResult> {
  const { prefix, suffix } = splitHash(hashHex)
  const rangeBody = await api.getRange({
    params: { prefix },
    headers: { 'Add-Padding': 'true' }
  })
  const breachCount = findBreachCount(rangeBody, suffix)
  return {
    hashHex,
    breachCount,
    status: breachCount > 0 ? 'compromised' : 'safe'
  }
}

async function recordCheck(
  { services, stores }: AppContext,
  result: PasswordResult,
  score: number
): Promise<void> {
  const { history, dailyUsage } = stores
  const now = services.clock.getCurrentTime()
  const previousEntry = history
    .getState()
    .find(({ hashHex }) => hashHex === result.hashHex)
  const id = previousEntry?.id ?? createRecordId(services.randomSource)

  await Promise.all([
    history.saveItem({ ...result, id, score, checkedAt: now.toISOString() }),
    dailyUsage.saveChanges(incrementUsage(dailyUsage.getState(), now))
  ])
}
