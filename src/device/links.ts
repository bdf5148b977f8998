import { Linking } from 'react-native'
import type { Links } from '../services/links'

export const systemLinks: Links = {
  // openURL rejects on both platforms if no app handles the URL. Unlike
  // canOpenURL, it needs no permission to query the installed apps.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false
    )
}
