import type { AppContext } from './appContext'

export async function copyPassword(
  { services, stores }: AppContext,
  password: string
): Promise<void> {
  try {
    await services.clipboard.copyPassword(password)
    services.haptics.playFeedback('success')
    stores.toast.showSuccess('Password copied')
  } catch {
    stores.toast.showFailure('Couldn’t copy the password. Try again.')
  }
}
