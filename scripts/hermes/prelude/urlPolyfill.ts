// Installed on a phone by index.js.
import { URL, URLSearchParams } from 'react-native-url-polyfill';

Object.assign(globalThis, { URL, URLSearchParams });
