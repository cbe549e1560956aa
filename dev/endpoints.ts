/** What the preview server offers its page. Most take an `installId` query parameter. */
export const endpoints = {
  storageSocket: '/__preview/storage',
  file: '/__preview/file',
  httpProxy: '/__preview/proxy',
  credentials: '/__preview/credentials',
  sampleData: '/__preview/sample-data',
  reset: '/__preview/reset',
};

/** The HTTP proxy's own headers. Their values are percent-encoded. */
export const proxyHeaders = {
  /** Request: the URL that the app asked for. */
  upstreamUrl: 'x-preview-upstream-url',
  /** Response: the upstream headers as JSON, because a browser would act on `Location`. */
  upstreamHeaders: 'x-preview-upstream-headers',
  /** Response: why no upstream response arrived. */
  upstreamError: 'x-preview-upstream-error',
};

export interface CredentialGroup {
  title: string;
  /** Where in the app the values are entered. */
  hint: string;
  values: Record<string, string>;
}

/** The `localStorage` key of the id that selects an install's directory. */
export const INSTALL_ID_KEY = 'installId';
