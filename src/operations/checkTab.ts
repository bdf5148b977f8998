import type { AppContext } from './appContext'
import { checkEmail } from './checkEmail'

// Other screens prepare the Check tab through the stores, so that no password
// or address enters the navigation state.

export function showPasswordForm(
  { stores }: AppContext,
  password: string
): void {
  stores.checkMode.setState('password')
  stores.passwordForm.setInput(password)
}

export function showEmailForm({ stores }: AppContext, address: string): void {
  stores.checkMode.setState('email')
  stores.emailForm.setInput(address)
}

export function showEmailResult(context: AppContext, address: string): void {
  showEmailForm(context, address)
  void checkEmail(context)
}
