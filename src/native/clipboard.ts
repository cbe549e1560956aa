import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../platform';

export const clipboard: Clipboard = {
  async getText() {
    const text = await SystemClipboard.getString();
    // On Android, the library returns "null" for a clip without text, such as a copied image.
    return text === 'null' ? '' : text;
  },
  setText: text => SystemClipboard.setString(text),
};
