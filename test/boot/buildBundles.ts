import { buildBundle, PLATFORMS } from './releaseBundle'

export default async function buildBundles() {
  for (const platform of PLATFORMS) await buildBundle(platform)
}
