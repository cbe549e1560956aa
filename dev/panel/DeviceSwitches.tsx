import { useSyncExternalStore } from 'react';

import { getDeviceState, subscribeToDeviceState, updateDeviceState } from '../browser/deviceState';
import { PanelSection } from './PanelSection';

const switches = [
  { name: 'isOffline', label: 'Offline', description: 'Airplane mode: every request fails' },
  {
    name: 'isPermissionDenied',
    label: 'Deny permissions',
    description: 'Photo library, camera and saving images',
  },
] as const;

export function DeviceSwitches() {
  const deviceState = useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  return (
    <PanelSection title="Phone">
      {switches.map(({ name, label, description }) => (
        <label key={name} className="row">
          <span className="row-text">
            {label}
            <small>{description}</small>
          </span>
          <input
            type="checkbox"
            role="switch"
            checked={deviceState[name]}
            onChange={event => updateDeviceState({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </PanelSection>
  );
}
