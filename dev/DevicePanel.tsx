import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { PermissionStatus } from '../src/native/permissions';
import { useDevice, type DeviceState } from './device';
import { fakeKeychain, fakeStorage } from './fakes/storage';

const TEST_LOGINS = ['sam', 'giulia', 'marco'];
const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'requestable',
  'blocked',
];
const PURCHASE_OUTCOMES = [
  'success',
  'cancel',
  'failure',
  'pending',
  'unavailable',
];
const CODE_POLL_INTERVAL_MS = 2_000;

async function signIn(username: string) {
  const response = await fetch('/api/dev/sessions', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ username }),
  });
  const { token, user } = await response.json();
  await fakeStorage.clear();
  await fakeKeychain.setSecret(JSON.stringify({ token, account: user }));
  location.reload();
}

function SignInFields() {
  const [codes, setCodes] = useState<Record<string, string>>({});
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/api/dev/codes');
      setCodes(response.ok ? await response.json() : {});
    }, CODE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>Test logins and emailed codes</legend>
      {TEST_LOGINS.map(username => (
        <button key={username} onClick={() => signIn(username)}>
          Sign in as @{username}
        </button>
      ))}
      {Object.entries(codes).map(([email, code]) => (
        <label key={email}>
          {email} <b>{code}</b>
        </label>
      ))}
    </fieldset>
  );
}

function MapCredit() {
  const [credit, setCredit] = useState('');
  useEffect(() => {
    fetch('/basemap/ATTRIBUTION.txt').then(async response =>
      setCredit(await response.text()),
    );
  }, []);
  return <p style={{ width: 280 }}>{credit.split('\n')[0]}</p>;
}

function DevicePanel() {
  const device = useDevice();
  const { mapCamera, permissions } = device;

  const renderNumberField = (
    name: 'lat' | 'lng' | 'accuracyM',
    label: string,
    step: number,
  ) => (
    <label>
      {label}
      <input
        type="number"
        step={step}
        value={device[name]}
        onChange={event =>
          useDevice.setState({ [name]: event.target.valueAsNumber || 0 })
        }
      />
    </label>
  );
  const renderCheckbox = (
    name: 'isOnline' | 'isMocked' | 'isApproximate' | 'isAppClosed',
    label: string,
  ) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={device[name]}
        onChange={event => useDevice.setState({ [name]: event.target.checked })}
      />
    </label>
  );

  return (
    <>
      <SignInFields />
      <fieldset>
        <legend>Position and network</legend>
        {renderNumberField('lat', 'Latitude', 0.0005)}
        {renderNumberField('lng', 'Longitude', 0.0005)}
        {renderNumberField('accuracyM', 'Accuracy (m)', 10)}
        <button
          onClick={() =>
            mapCamera &&
            useDevice.setState({ lat: mapCamera.lat, lng: mapCamera.lng })
          }
        >
          Walk to the map’s center
        </button>
        {renderCheckbox('isMocked', 'Mocked location')}
        {renderCheckbox('isOnline', 'Online')}
      </fieldset>
      <fieldset>
        <legend>Background</legend>
        {renderCheckbox('isAppClosed', 'App closed')}
        <button
          onClick={() =>
            useDevice.setState({ wakeUpCount: device.wakeUpCount + 1 })
          }
        >
          Background wake-up
        </button>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {Object.entries(permissions).map(([name, currentStatus]) => (
          <label key={name}>
            {name}
            <select
              value={currentStatus}
              onChange={event =>
                useDevice.setState({
                  permissions: { ...permissions, [name]: event.target.value },
                })
              }
            >
              {PERMISSION_STATUSES.map(status => (
                <option key={status}>{status}</option>
              ))}
            </select>
          </label>
        ))}
        {renderCheckbox('isApproximate', 'Approximate location')}
      </fieldset>
      <fieldset>
        <legend>Store and QR scanner</legend>
        <label>
          Next purchase
          <select
            value={device.purchaseOutcome}
            onChange={event =>
              useDevice.setState({
                purchaseOutcome: event.target
                  .value as DeviceState['purchaseOutcome'],
              })
            }
          >
            {PURCHASE_OUTCOMES.map(outcome => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
        <form
          action={data => {
            useDevice.setState({ qrText: String(data.get('link')) });
          }}
        >
          <input name="link" placeholder="QR code’s link" required />{' '}
          <button>Show to the camera</button>
        </form>
      </fieldset>
      <fieldset>
        <legend>Handed to the phone</legend>
        {device.outputs.slice(-3).map(({ kind, value }, index) => (
          <label key={index}>
            {kind}: {value.slice(0, 200)}
          </label>
        ))}
      </fieldset>
      <MapCredit />
    </>
  );
}

createRoot(document.getElementById('panel')!).render(<DevicePanel />);
