import { buildPreviewBundle } from './buildPreviewBundle';

/** The development build keeps React's warnings, which fail a test. */
export default async function buildBundleForWorkers(): Promise<void> {
  process.env.PREVIEW_BUNDLE_DIRECTORY = await buildPreviewBundle('development');
}
