export { createHttpClient } from './httpClient';
export {
  isHttpToken,
  parseHeaderName,
  parseHeaderValue,
  parseKeyInput,
} from './input/credentialInput';
export { parseBaseUrlInput, parseUrlInput } from './input/urlInput';
export { hasMediaType, isHtmlResponse, isSuccessStatus, parseJsonBody } from './response';
export { replaceSecrets, requireSecret, type StoreSecret } from './storedSecrets';
export { countUtf8Bytes } from './transport/countUtf8Bytes';
export { createXhrTransport } from './transport/xhrTransport';
export type * from './types';
export {
  appendUrlPath,
  classifyHost,
  getHost,
  getOrigin,
  isPublicCleartextUrl,
  listUrlSecrets,
  removeUrlSecrets,
} from './url';
