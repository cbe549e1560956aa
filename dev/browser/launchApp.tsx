import './app.css';

import type { Root } from 'react-dom/client';

import { App } from '../../src/App';
import { createBrowserPlatform } from './createBrowserPlatform';
import { getDeviceState, subscribeToDeviceState } from './deviceState';
import { installReactNativeApis } from './reactNativeApis';
import { openStorageSocket } from './storageSocket';
import { SystemBars } from './SystemBars';

export async function launchApp(root: Root): Promise<void> {
  installReactNativeApis();

  let isConnected = true;
  const sendCall = await openStorageSocket(() => {
    isConnected = false;
    root.render(<DisconnectedNotice />);
  });
  const platform = await createBrowserPlatform(sendCall);
  const hasSystemBars = new URLSearchParams(location.search).has('systemBars');

  function renderApp() {
    if (!isConnected) return;
    root.render(
      <>
        {hasSystemBars && <SystemBars isOffline={getDeviceState().isOffline} />}
        <App platform={platform} />
      </>
    );
  }
  renderApp();
  subscribeToDeviceState(renderApp);
}

function DisconnectedNotice() {
  return (
    <div className="notice" role="alert">
      <h1>Keyfold has stopped</h1>
      <p>The preview server is not running, or this install is open in another tab.</p>
      <button className="button" onClick={() => location.reload()}>
        Relaunch
      </button>
    </div>
  );
}
