import { use, useState } from 'react';

import { fetchFromServer } from '../browser/install';
import { endpoints, type CredentialGroup } from '../endpoints';
import { PanelSection } from './PanelSection';

const credentialGroups = fetchFromServer(endpoints.credentials).then(
  response => response.json() as Promise<CredentialGroup[]>
);

export function Credentials() {
  const [copiedValue, setCopiedValue] = useState<string | null>(null);

  async function copyValue(value: string) {
    await navigator.clipboard.writeText(value);
    setCopiedValue(value);
  }

  return use(credentialGroups).map(({ title, hint, values }) => (
    <PanelSection key={title} title={title} hint={hint}>
      {Object.entries(values).map(([label, value]) => (
        <button key={label} className="row" onClick={() => copyValue(value)}>
          <span className="row-text">
            <small>{label}</small>
            <code>{value}</code>
          </span>
          <span className="row-action">{value === copiedValue ? 'Copied' : 'Copy'}</span>
        </button>
      ))}
    </PanelSection>
  ));
}
