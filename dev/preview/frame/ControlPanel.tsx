import { type ReactElement, useState } from 'react';

import { DEMO_LOGINS, type Login } from '@/dev/demo/demo-logins';

import { DEFAULT_POSITION } from '../preview-settings';
import { updateSettings } from '../settings-store';
import { SettingSelect } from './SettingSelect';

const PERMISSION_OPTIONS = {
  Allowed: 'granted',
  Denied: 'denied',
  'Blocked in settings': 'blocked',
} as const;

const POSITION_OPTIONS = {
  'On site': DEFAULT_POSITION,
  'Weak fix (250 m)': { ...DEFAULT_POSITION, accuracyMetres: 250 },
  '11 km away': { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.1 },
  'No fix': null,
};

type ControlPanelProps = { readonly getAppWindow: () => Window };

export function ControlPanel({ getAppWindow }: ControlPanelProps): ReactElement {
  const [code, setCode] = useState('A-0142');
  const [scanMessage, setScanMessage] = useState('');

  function restartApp(pendingLogin: Login | null): void {
    updateSettings({ pendingLogin });
    getAppWindow().location.assign('/');
  }

  function scanCode(): void {
    const { preview } = getAppWindow();
    setScanMessage(preview.isCameraRunning() ? '' : 'Open the scanner in the app first.');
    void preview.scanCode(code);
  }

  return (
    <aside>
      <h1>Tagstead preview</h1>
      <section>
        <h2>Sign in as</h2>
        {Object.entries(DEMO_LOGINS).map(([role, login]) => (
          <button key={role} onClick={() => restartApp(login)}>
            {login.displayName}, {role}
          </button>
        ))}
        <p>
          Or type {DEMO_LOGINS.officer.email} and {DEMO_LOGINS.officer.password}
        </p>
      </section>
      <section>
        <h2>Camera</h2>
        <form action={scanCode}>
          <input aria-label="Code to scan" value={code} onChange={({ target }) => setCode(target.value)} />
          <button>Scan</button>
        </form>
        {scanMessage && <p role="status">{scanMessage}</p>}
        <SettingSelect label="Camera access" name="cameraPermission" options={PERMISSION_OPTIONS} />
        <SettingSelect
          label="Gallery photos"
          name="photoSource"
          options={{ Generated: 'generated', 'From a file': 'file' }}
        />
      </section>
      <section>
        <h2>Surroundings</h2>
        <SettingSelect
          label="Network"
          name="networkMode"
          options={{ Online: 'online', Slow: 'slow', Offline: 'offline', 'Server refusing': 'refusing' }}
        />
        <SettingSelect label="Position" name="position" options={POSITION_OPTIONS} />
        <SettingSelect label="Location access" name="locationPermission" options={PERMISSION_OPTIONS} />
      </section>
      <section>
        <h2>Device</h2>
        <SettingSelect
          label="Screen"
          name="displayName"
          options={{
            Phone: 'phone',
            'Small phone': 'small-phone',
            'Tablet, landscape': 'tablet-landscape',
            'Tablet, portrait': 'tablet-portrait',
          }}
        />
        <button onClick={() => restartApp(null)}>Restart the app</button>
        <button onClick={() => getAppWindow().preview.clearCacheDirectory()}>
          Clear the cache directory
        </button>
      </section>
    </aside>
  );
}
