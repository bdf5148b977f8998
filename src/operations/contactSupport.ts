import type { AppContext } from './appContext'

const MAIL_SUBJECT = 'Leaklight support'

/** Opens the mail composer, or copies the address if there is no mail app. */
export async function contactSupport({
  services,
  stores
}: AppContext): Promise<void> {
  const { supportAddress, links, clipboard } = services
  const recipient = supportAddress.split('@').map(encodeURIComponent).join('@')
  const mailUrl = `mailto:${recipient}?subject=${encodeURIComponent(MAIL_SUBJECT)}`
  if (await links.openUrl(mailUrl)) return

  try {
    await clipboard.copyText(supportAddress)
    stores.toast.showSuccess(`No mail app found. Copied ${supportAddress}`)
  } catch {
    stores.toast.showFailure(`No mail app found. Write to ${supportAddress}`)
  }
}
