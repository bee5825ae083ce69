import { buildHttpRequest, signInEndpoint } from '@car-wash/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceSettings } from '../../apps/mobile/test/fakes/device-settings';
import { TEST_PIN } from '../../apps/mobile/test/fakes/stored-session';
import { DEMO_PASSWORD, DEMO_SITES, FEATURED_DEMO_ACCOUNTS, NO_MEMBERSHIP_EMAIL } from '../demo/demo-team';
import { PENDING_SESSION_KEY } from './preview-device';
import { createPreviewSettings, getApiUrl } from './preview-settings';

const INBOX_POLL_INTERVAL_MS = 2000;
const PERMISSION_OPTIONS = { Granted: 'granted', 'Not asked yet': 'askable', Refused: 'blocked' };

const CONTROLS: { label: string; name: keyof DeviceSettings; options: Record<string, unknown> }[] = [
  { label: 'Network', name: 'isOnline', options: { Online: true, Offline: false } },
  { label: 'App state', name: 'appState', options: { Foreground: 'active', Background: 'background' } },
  {
    label: 'Location',
    name: 'position',
    options: {
      'At Riverside': { lat: 30.240815, lng: -97.7277 },
      'At Oak Street': { lat: DEMO_SITES.oakStreet.lat, lng: DEMO_SITES.oakStreet.lng },
      '500 m from Riverside': { lat: 30.245, lng: -97.7277 },
      'Switched off': null,
      'No fix': 'pending',
    },
  },
  { label: 'Location permission', name: 'locationPermission', options: PERMISSION_OPTIONS },
  { label: 'Camera permission', name: 'cameraPermission', options: PERMISSION_OPTIONS },
  { label: 'Push permission', name: 'pushPermission', options: PERMISSION_OPTIONS },
  { label: 'Answer to prompts', name: 'promptAnswer', options: { Allow: 'granted', Refuse: 'blocked' } },
  { label: 'Biometrics', name: 'biometrics', options: { None: 'unavailable', Succeeds: 'succeeds', Fails: 'fails' } },
  { label: 'Phone language', name: 'language', options: { English: 'en', Español: 'es' } },
];

const PAGE_STYLE = `
  .page { display: flex; gap: 40px; justify-content: center; width: 100%; padding: 24px; overflow: auto;
    background: #d6dde8; color: #0b1b33; font: 14px/20px system-ui, sans-serif; }
  iframe { flex: none; width: 390px; height: 844px; border: 8px solid #0b1b33; border-radius: 48px; background: #fff; }
  aside { width: 360px; } h1 { font-size: 20px; } h2 { margin: 20px 0 8px; font-size: 15px; }
  label { display: flex; justify-content: space-between; margin: 6px 0; } select, textarea { width: 190px; }
  aside button { margin: 0 6px 6px 0; padding: 8px 12px; border: 0; border-radius: 10px; background: #fff; cursor: pointer; }
  pre { margin: 6px 0; padding: 10px; border-radius: 10px; background: #fff; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }`;

const settings = createPreviewSettings();

function SentMessages(): ReactElement {
  const [messages, setMessages] = useState<string[]>([]);
  useEffect(() => {
    const loadMessages = async (): Promise<void> =>
      setMessages(await (await fetch(`${getApiUrl()}/dev/sent-messages`)).json());
    const interval = setInterval(() => void loadMessages().catch(() => setMessages([])), INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return (
    <>
      <h2>Sent mail and pushes</h2>
      {messages.length === 0 ? <p>Nothing yet.</p> : messages.map((message, index) => <pre key={index}>{message}</pre>)}
    </>
  );
}

export function ControlPage(): ReactElement {
  const currentSettings = useStore(settings);
  const [frame, setFrame] = useState({ url: window.location.href, launchCount: 0 });
  const restartApp = (): void => setFrame({ url: '/', launchCount: frame.launchCount + 1 });

  async function signInAs(email: string): Promise<void> {
    const { url, ...init } = buildHttpRequest(signInEndpoint, { email, password: DEMO_PASSWORD }, {});
    const response = await fetch(getApiUrl() + url, init);
    if (!response.ok) return window.alert(await response.text());
    localStorage.setItem(PENDING_SESSION_KEY, await response.text());
    settings.setState({ biometrics: 'succeeds' });
    restartApp();
  }

  return (
    <div className="page">
      <style>{PAGE_STYLE}</style>
      <iframe key={frame.launchCount} title="Phone" src={frame.url} />
      <aside>
        <h1>Car Wash Staff preview</h1>
        <h2>Demo accounts</h2>
        {FEATURED_DEMO_ACCOUNTS.filter(({ email }) => email !== NO_MEMBERSHIP_EMAIL).map(({ email, description }) => (
          <button key={email} onClick={() => void signInAs(email)}>
            <b>{description}</b> {email}
          </button>
        ))}
        <p>
          The password is <b>{DEMO_PASSWORD}</b>. These buttons set the PIN <b>{TEST_PIN}</b>. {NO_MEMBERSHIP_EMAIL} has
          no membership.
        </p>
        <h2>Simulated phone</h2>
        {CONTROLS.map(({ label, name, options }) => (
          <label key={name}>
            {label}
            <select
              value={JSON.stringify(currentSettings[name])}
              onChange={({ target }) => settings.setState({ [name]: JSON.parse(target.value) })}
            >
              {Object.entries(options).map(([text, value]) => (
                <option key={text} value={JSON.stringify(value)}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        <label>
          Scanned text
          <textarea
            rows={3}
            value={currentSettings.scannedText}
            onChange={({ target }) => settings.setState({ scannedText: target.value })}
          />
        </label>
        <button onClick={restartApp}>Restart the app</button>
        <SentMessages />
      </aside>
    </div>
  );
}
