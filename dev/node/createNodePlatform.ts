import './installXmlHttpRequest';

import { createElement } from 'react';

import { createXhrTransport } from '../../src/http';
import type { PdfPageViewProps, Platform } from '../../src/platform';
import { createNetworkSwitch } from '../createNetworkSwitch';
import type { PlatformStorage } from './createNodeStorage';
import { createDeviceAdapters, createScriptedDevice } from './scriptedDevice';

/** A whole `Platform` in Node, for tests, benchmarks and sample data. */
export function createNodePlatform(
  storage: PlatformStorage,
  device = createScriptedDevice()
): Platform {
  const { httpTransport, networkStatus } = createNetworkSwitch(
    createXhrTransport({ nativeTimeoutMs: 0 })
  );
  return {
    ...storage,
    ...createDeviceAdapters(device, storage.fileSystem),
    httpTransport,
    networkStatus,
    PdfPageView,
  };
}

/** Renders a host element by name, because React Native cannot be imported outside Jest. */
function PdfPageView(props: PdfPageViewProps) {
  return createElement('View', { ...props, testID: 'pdf-page' });
}
