import type { DeviceLocale, Platform } from '../../src/platform';
import { getDeviceState } from './deviceState';
import { photoLibrary, shareSheet } from './downloads';
import { createBrowserNetwork } from './network';
import { PdfPageView } from './PdfPageView';
import { documentPicker, imagePicker } from './pickers';
import { createRemoteStorage } from './remoteStorage';
import type { SendCall } from './storageSocket';

export async function createBrowserPlatform(sendCall: SendCall): Promise<Platform> {
  return {
    ...(await createRemoteStorage(sendCall)),
    ...createBrowserNetwork(),
    documentPicker,
    imagePicker,
    photoLibrary,
    shareSheet,
    clipboard: {
      // A refused paste prompt gives empty text on iOS too.
      getText: () => navigator.clipboard.readText().catch(() => ''),
      setText: text => void navigator.clipboard.writeText(text),
    },
    haptics: { playFeedback: feedback => console.debug(`haptic feedback: ${feedback}`) },
    locale: { getLocales: () => getDeviceState().languageTags.map(toDeviceLocale) },
    PdfPageView,
  };
}

function toDeviceLocale(languageTag: string): DeviceLocale {
  // On Linux, Chromium can append a POSIX modifier, as in `en-US@posix`.
  const { language, script, region } = new Intl.Locale(languageTag.replace(/@.*/, ''));
  return { languageCode: language, scriptCode: script, countryCode: region };
}
