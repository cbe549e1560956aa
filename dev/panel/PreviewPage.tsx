import './panel.css';

import { useState } from 'react';

import iconUrl from '../../assets/icon/icon.svg';
import { getErrorMessage } from '../../src/core';
import { fetchFromServer, getInstallUrl } from '../browser/install';
import { endpoints } from '../endpoints';
import { phoneSize } from '../phoneMetrics';
import { Credentials } from './Credentials';
import { DeviceSwitches } from './DeviceSwitches';

export function PreviewPage() {
  const [progressText, setProgressText] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const isBusy = progressText !== null;

  /** The frame is removed while the server changes the install, so the app launches again after. */
  async function changeInstall(endpoint: string, nextProgressText: string) {
    setErrorText(null);
    setProgressText(nextProgressText);
    try {
      await fetchFromServer(getInstallUrl(endpoint), { method: 'POST' });
    } catch (error) {
      setErrorText(getErrorMessage(error));
    } finally {
      setProgressText(null);
    }
  }

  return (
    <main className="preview-page">
      <link rel="icon" href={iconUrl} />
      <div className="phone-frame" style={phoneSize}>
        {isBusy ? (
          <p role="status">{progressText}</p>
        ) : (
          <iframe title="Keyfold" src="/?systemBars" />
        )}
      </div>
      <aside className="panel">
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Keyfold preview</h1>
            <p>Reload the page to relaunch the app.</p>
          </div>
        </header>
        <div className="install-actions">
          <button
            className="button"
            disabled={isBusy}
            onClick={() => changeInstall(endpoints.sampleData, 'Loading sample data…')}
          >
            Load sample data
          </button>
          <button
            className="button outlined"
            title="Deletes this install's data and keys"
            disabled={isBusy}
            onClick={() => changeInstall(endpoints.reset, 'Resetting…')}
          >
            Reset
          </button>
        </div>
        {errorText && <p role="alert">{errorText}</p>}
        <Credentials />
        <DeviceSwitches />
      </aside>
    </main>
  );
}
